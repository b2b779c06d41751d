import { screen } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '../../../src/constants/settings.js';
import { pressButton, pressControl, renderApp } from '../../support/renderApp.js';

const FIRST_RUN = { settings: { hasSeenIntroduction: false } };

test('is not shown again after it is skipped', async () => {
  const services = await renderApp(FIRST_RUN);
  await pressButton('Skip');
  screen.unmount();

  await renderApp(services);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('stores the chosen traditions and hemisphere', async () => {
  const { settingsStorage } = await renderApp(FIRST_RUN);

  await pressButton('Next');
  await pressControl('switch', 'Wiccan');
  await pressControl('radio', 'Southern');
  await pressButton('Next');
  await pressButton('Begin');

  expect(JSON.parse(await settingsStorage.getItem(SETTINGS_STORAGE_KEY))).toMatchObject({
    enabledTraditions: ['norse', 'anglosaxon', 'celtic'],
    hemisphere: 'south',
  });
});
