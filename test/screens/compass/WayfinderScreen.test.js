import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, openTile } from './support.js';
import { buildFlatField, createFakeHeading } from '../../fakes/heading.js';
import { pressButton } from '../../support/renderApp.js';

const SETTLING_TIME_MS = 3000;

async function emitField({ heading }, magneticField, durationMs = SETTLING_TIME_MS) {
  act(() => heading.emitSample(magneticField));
  await advanceTime(durationMs);
}

function getDrawingAngle() {
  return parseFloat(getAnimatedStyle(screen.getByTestId('wayfinderDrawing')).transform[0].rotate);
}

test('facing east shows 90° and turns the drawing’s north to the left', async () => {
  const { services } = await openTile('Wayfinder');

  await emitField(services, { x: -20, y: 0, z: -40 });

  expect(screen.getByLabelText('Heading').props.jestAnimatedProps.value.text).toBe('90° E');
  expect(getDrawingAngle()).toBeCloseTo(-90);
});

test('the drawing turns 2° when the heading moves from 359° to 1°', async () => {
  const { services } = await openTile('Wayfinder');
  await emitField(services, buildFlatField(359));
  const earlierAngle = getDrawingAngle();

  await emitField(services, buildFlatField(1));

  expect(getDrawingAngle() - earlierAngle).toBeCloseTo(-2);
});

test('a change of heading is smoothed', async () => {
  const { services } = await openTile('Wayfinder');
  await emitField(services, buildFlatField(0));

  await emitField(services, buildFlatField(40), 150);

  expect(getDrawingAngle()).toBeLessThan(0);
  expect(getDrawingAngle()).toBeGreaterThan(-30);
});

test('a heading sample renders nothing', async () => {
  const { services, onRender } = await openTile('Wayfinder');
  await emitField(services, buildFlatField(0));
  onRender.mockClear();

  for (let heading = 5; heading <= 100; heading += 5) {
    await emitField(services, buildFlatField(heading), 50);
  }

  expect(getDrawingAngle()).toBeLessThan(-45);
  expect(onRender).not.toHaveBeenCalled();
});

test('asks for calibration until the field is plausible', async () => {
  const { services } = await openTile('Wayfinder');
  await emitField(services, { x: 0, y: 20, z: -300 });
  expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();

  for (let index = 0; index < 5; index += 1) {
    await emitField(services, buildFlatField(0), 50);
  }

  expect(screen.queryByText('The compass needs calibrating')).not.toBeOnTheScreen();
});

test('listens to the sensor only while it has focus', async () => {
  const { services } = await openTile('Wayfinder');

  await pressButton('Open in the Library');
  expect(services.heading.getListenerCount()).toBe(0);

  await pressButton('Back');
  expect(services.heading.getListenerCount()).toBe(1);
});

test('does not subscribe if the user leaves before the sensor check ends', async () => {
  let resolveAvailability;
  const isAvailable = () => new Promise((resolve) => (resolveAvailability = resolve));
  const { services } = await openTile('Wayfinder', { heading: createFakeHeading({ isAvailable }) });

  await pressButton('Back');
  await act(async () => resolveAvailability(true));

  expect(services.heading.getListenerCount()).toBe(0);
});

test('without a sensor it shows the still drawing and a message', async () => {
  await openTile('Wayfinder', { heading: createFakeHeading({ isAvailable: async () => false }) });

  expect(screen.getByText('Compass sensor unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^The Vegvísir/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Heading')).not.toBeOnTheScreen();
});

test('tells where the symbol was first recorded', async () => {
  await openTile('Wayfinder');

  expect(screen.getByText(/Huld manuscript/)).toBeOnTheScreen();
});
