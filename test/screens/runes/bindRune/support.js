import { pressControl } from '../../../support/renderApp.js';
import { openRuneSegment } from '../../../support/runes.js';

export async function toggleRunes(...runeNames) {
  for (const runeName of runeNames) {
    await pressControl('checkbox', runeName);
  }
}

/** Launches the app and chooses runeNames in the Bind Rune editor. Resolves to the services. */
export async function startBindRune(...runeNames) {
  // On real timers, a screen transition can end between two steps of a test, outside act().
  jest.useFakeTimers();
  const services = await openRuneSegment('Bind Rune');
  await toggleRunes(...runeNames);
  return services;
}
