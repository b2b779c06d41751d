import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, openTile } from './support.js';
import { getRuneIndexAtAngle } from '../../../src/utils/compass/angles.js';
import { getTotalXp } from '../../../src/utils/database/xpRepository.js';
import { createFakeRandom } from '../../fakes/random.js';
import { pressButton, pressControl } from '../../support/renderApp.js';

const ANSUZ_INDEX = 3;

/** Every draw selects the fourth remaining rune, and every reversible rune of a cast is reversed. */
function openCompass(options) {
  const random = { ...createFakeRandom(), getRandomNumber: () => (ANSUZ_INDEX + 0.5) / 24 };
  return openTile('Rune Compass', { random, ...options });
}

async function spinToRest() {
  await pressButton('Compass dial');
  await advanceTime(4000);
}

async function castThreeRunes() {
  await pressControl('radio', 'Three runes');
  await pressButton('Cast');
  for (let index = 0; index < 3; index += 1) {
    await advanceTime(3000);
  }
}

function getNeedleAngle() {
  return parseFloat(getAnimatedStyle(screen.getByTestId('needle')).transform[0].rotate);
}

test('the needle rests on the rune that is read', async () => {
  await openCompass();

  await spinToRest();

  expect(screen.getByRole('button', { name: /^Ansuz.*\+1 XP$/ })).toBeOnTheScreen();
  expect(getRuneIndexAtAngle(getNeedleAngle())).toBe(ANSUZ_INDEX);
});

test('an anticlockwise swipe spins the needle anticlockwise', async () => {
  await openCompass();

  act(() =>
    fireGestureHandler(getByGestureTestId('dialSwipe'), [
      { state: State.END, x: 100, y: 10, velocityX: -2000, velocityY: 0 },
    ]),
  );
  await advanceTime(4100);

  expect(getNeedleAngle()).toBeLessThan(-720);
  expect(getRuneIndexAtAngle(getNeedleAngle())).toBe(ANSUZ_INDEX);
});

test('a spin frame renders nothing', async () => {
  const { onRender } = await openCompass();
  await pressButton('Spin');
  await advanceTime(500);
  const earlierAngle = getNeedleAngle();
  onRender.mockClear();

  await advanceTime(1500);

  expect(getNeedleAngle()).toBeGreaterThan(earlierAngle);
  expect(onRender).not.toHaveBeenCalled();
});

test('the needle ticks as it turns', async () => {
  const { services } = await openCompass();

  await spinToRest();

  expect(services.haptics.playTick.mock.calls.length).toBeGreaterThan(24);
});

test('the needle gives one impact at rest', async () => {
  const { services } = await openCompass();

  await spinToRest();

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('a second tap during a spin is ignored', async () => {
  await openCompass();
  await pressButton('Compass dial');
  await advanceTime(2000);

  await pressButton('Compass dial');
  await advanceTime(1200);

  expect(screen.getByRole('button', { name: /^Ansuz/ })).toBeOnTheScreen();
  await advanceTime(4000);
  await pressButton('Past readings');
  expect(screen.getAllByRole('button', { name: /^Ansuz, 11 January/ })).toHaveLength(1);
});

test('only the first five spins of a day earn XP', async () => {
  const { services } = await openCompass();

  for (let index = 0; index < 6; index += 1) {
    await spinToRest();
  }

  expect(screen.queryByText('+1 XP')).not.toBeOnTheScreen();
  expect(await getTotalXp(services.databases.userConnection)).toBe(5);
});

test('shows no XP when XP is hidden', async () => {
  await openCompass({ settings: { isXpHidden: true } });

  await spinToRest();

  expect(screen.getByText('Ansuz')).toBeOnTheScreen();
  expect(screen.queryByText('+1 XP')).not.toBeOnTheScreen();
});

test('leaving during a spin records nothing', async () => {
  await openCompass();
  await pressButton('Spin');

  await pressButton('Back');
  await advanceTime(1000);
  await advanceTime(4000);

  await pressButton('Rune Compass');
  await pressButton('Past readings');
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('a cast is kept in the history with its positions and reversals', async () => {
  await openCompass();
  await castThreeRunes();

  await pressButton('Past readings');
  await pressButton(/^Three-rune cast/);

  for (const name of [
    /^Past, Ansuz reversed/,
    /^Present, Raidho reversed/,
    /^What may come, Kenaz reversed/,
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a reading that could not be saved stays on screen and can be saved again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services } = await openCompass();
  await services.databases.userConnection.execAsync('PRAGMA query_only = ON');
  await spinToRest();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Ansuz')).toBeOnTheScreen();

  await services.databases.userConnection.execAsync('PRAGMA query_only = OFF');
  await pressButton('Try again');

  await pressButton('Past readings');
  expect(screen.getByRole('button', { name: /^Ansuz, 11 January/ })).toBeOnTheScreen();
});

test('a deleted reading is restored by Undo', async () => {
  await openCompass();
  await spinToRest();
  await pressButton('Past readings');
  await pressButton(/^Ansuz, 11 January/);
  await pressButton('Delete reading');
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Ansuz, 11 January/ })).toBeOnTheScreen();
});

test('Write about it opens a note that names the reading', async () => {
  await openCompass();
  await spinToRest();

  await pressButton('Write about it');

  expect(screen.getByText(/Rune Compass: Ansuz/)).toBeOnTheScreen();
});
