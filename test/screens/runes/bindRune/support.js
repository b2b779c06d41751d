import { openTab, pressControl, renderApp } from '../../../support/renderApp.js';

export async function toggleRunes(...runeNames) {
  for (const runeName of runeNames) {
    await pressControl('checkbox', runeName);
  }
}

/** Launches the app and chooses runeNames in the Bind Rune editor. Resolves to the services. */
export async function startBindRune(...runeNames) {
  const services = await renderApp();
  await openTab('Runes');
  await pressControl('radio', 'Bind Rune');
  await toggleRunes(...runeNames);
  return services;
}
