import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../../App.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { flushEffects, pressButton } from '../../support/renderApp.js';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushEffects();
}

/** Launches the app with fake timers and opens a tile on Today. onRender is called on every commit. */
export async function openTile(label, options) {
  jest.useFakeTimers();
  const services = createFakeServices(options);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await flushEffects();
  await pressButton(label);
  await advanceTime(1000);
  return { services, onRender };
}
