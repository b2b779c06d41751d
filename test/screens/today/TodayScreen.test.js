import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../fakes/clock.js';
import { changeAppState, flushEffects, pressButton, renderApp } from '../../support/renderApp.js';

const THURSDAY = '2027-01-21T23:59:59';
const FRIDAY = '2027-01-22T00:00:01';

const getRuneLabel = () =>
  screen.getByRole('button', { name: /^Rune of the Day/ }).props.accessibilityLabel;

test('shows the Old Norse weekday with its meaning and the moon phase', async () => {
  await renderApp({ clock: createFakeClock('2027-01-13T12:00') });

  expect(screen.getByRole('heading', { name: 'Óðinsdagr' })).toBeOnTheScreen();
  expect(screen.getByText('Óðinn’s day · Waxing crescent')).toBeOnTheScreen();
});

test('shows the traditional date', async () => {
  await renderApp({ clock: createFakeClock(FRIDAY) });

  expect(await screen.findByText('Fri 22 Jan · 1 Þorri')).toBeOnTheScreen();
});

test('changes the weekday and rune at local midnight while open', async () => {
  const { clock } = await renderApp({ clock: createFakeClock(THURSDAY) });
  const thursdayRune = getRuneLabel();

  clock.setCurrentTime(FRIDAY);
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
  await flushEffects();

  expect(screen.getByRole('heading', { name: 'Frjádagr' })).toBeOnTheScreen();
  expect(getRuneLabel()).not.toBe(thursdayRune);
});

test('shows the new day’s events on resuming the next day', async () => {
  const { clock } = await renderApp({ clock: createFakeClock('2027-01-21T12:00') });

  clock.setCurrentTime(FRIDAY);
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: /Þorrablót.*Today/ })).toBeOnTheScreen();
});

test('opens the stanza of the day in the Reader', async () => {
  await renderApp();

  await pressButton(/^Stanza of the day, Hávamál/);

  expect(await screen.findByRole('heading', { name: 'Hávamál' })).toBeOnTheScreen();
});
