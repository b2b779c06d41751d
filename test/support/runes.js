import { openTab, pressControl, renderApp } from './renderApp.js';

/** Launches the app and opens a segment of the Runes tab. options are those of renderApp. */
export async function openRuneSegment(segmentLabel, options) {
  const services = await renderApp(options);
  await openTab('Runes');
  await selectOption(segmentLabel);
  return services;
}

export function selectOption(label) {
  return pressControl('radio', label);
}
