import { fillField, openTab, pressButton, renderApp } from './renderApp.js';

export const FILTER_LABEL = 'Filter by name or meaning';

/** Launches the app and opens the Library tile that starts with tileTitle. Resolves to the services. */
export async function renderSection(tileTitle, options) {
  const services = await renderApp(options);
  await openTab('Library');
  await pressButton(new RegExp(`^${tileTitle}`));
  return services;
}

/** Like renderSection, and then opens the entry called title. */
export async function renderEntry(tileTitle, title, options) {
  const services = await renderSection(tileTitle, options);
  await fillField(FILTER_LABEL, title);
  await pressButton(new RegExp(`^${title}( ·|,)`));
  return services;
}
