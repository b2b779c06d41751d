import { screen } from '@testing-library/react-native';

import { createFakeDatabases } from '../../fakes/databases.js';
import { openDatabaseFile } from '../../support/databases.js';
import { fillField, openTab, pressButton, renderApp } from '../../support/renderApp.js';

/** The same user database beside a later content version, in which Hávamál has another title. */
async function installContentUpdate({ userConnection }) {
  const contentConnection = openDatabaseFile('assets/content.db');
  await contentConnection.execAsync(`
    UPDATE content_version SET hash = 'version-2';
    UPDATE work SET title = 'Revised Hávamál' WHERE id = 'poetic-edda/havamal';`);
  return {
    ...createFakeDatabases(userConnection),
    contentHash: 'version-2',
    openContentConnection: async () => contentConnection,
  };
}

test('a content update shows the new content and keeps a note', async () => {
  const { databases } = await renderApp();
  await openTab('Journal');
  await pressButton('Write an entry');
  await fillField('Title', 'Blót plans');
  await pressButton('Back');
  screen.unmount();

  await renderApp({ databases: await installContentUpdate(databases) });

  await openTab('Library');
  expect(await screen.findByRole('button', { name: /^Revised Hávamál/ })).toBeOnTheScreen();
  await openTab('Journal');
  expect(await screen.findByText('Blót plans')).toBeOnTheScreen();
});
