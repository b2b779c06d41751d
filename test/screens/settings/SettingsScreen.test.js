import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../../src/constants/theme.js';
import { pressButton, pressControl, renderApp } from '../../support/renderApp.js';

test('keeps the chosen theme after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressControl('radio', 'Dark');
  screen.unmount();

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Mánadagr' })).toHaveStyle({
    color: DARK_COLORS.textPrimary,
  });
});

test('speaks at the chosen rate', async () => {
  const { speech } = await renderApp();
  await pressButton('Settings');

  await pressControl('radio', '1.5×');
  await pressButton('Listen');

  expect(speech.utterances).toMatchObject([{ rate: 1.5 }]);
});

test('hides XP from Today', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressControl('switch', 'Hide XP');
  await pressButton('Back');

  expect(screen.queryByText(/\d+ XP/)).toBeNull();
});

test('reports a setting that could not be saved', async () => {
  const { settingsStorage } = await renderApp();
  settingsStorage.setItem = () => Promise.reject(new Error('disk full'));
  await pressButton('Settings');

  await pressControl('radio', 'Dark');

  expect(await screen.findByText(/This setting could not be saved/)).toBeOnTheScreen();
});

test('credits the emblems in About', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(/^About Runestead/);

  expect(await screen.findByText(/game-icons\.net.*Attribution 3\.0/)).toBeOnTheScreen();
});
