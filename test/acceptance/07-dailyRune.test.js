import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp.js';

async function viewDailyRune() {
  await pressButton(/^Rune of the Day/);
  await pressButton('Back');
}

test('check 7: opening the Rune of the Day raises XP by 5', async () => {
  await renderApp();

  await viewDailyRune();

  expect(await screen.findByText('5 / 50 XP')).toBeOnTheScreen();
});

test('check 7: reopening it the same day earns no more', async () => {
  await renderApp();

  await viewDailyRune();
  await viewDailyRune();

  expect(await screen.findByText('5 / 50 XP')).toBeOnTheScreen();
});
