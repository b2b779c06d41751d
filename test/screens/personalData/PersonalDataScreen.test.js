import { screen } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '../../../src/constants/settings.js';
import { countRecords } from '../../../src/utils/database/backupRepository.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { createFakeFiles } from '../../fakes/files.js';
import { openConnection } from '../../support/databases.js';
import { injectWriteFailures, silenceWarnings } from '../../support/failures.js';
import { BACKUP_TEXT, buildBackupText, openSeededDatabase } from '../../support/personalData.js';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp.js';

async function navigateToPersonalData() {
  await pressButton('Settings');
  await pressButton(/^Your data/);
}

async function openPersonalData({ isSeeded = false } = {}) {
  const connection = isSeeded ? (await openSeededDatabase()).connection : undefined;
  const services = await renderApp({ databases: createFakeDatabases(connection) });
  await navigateToPersonalData();
  return services;
}

async function pickBackupFile(services, text = BACKUP_TEXT, byteCount = undefined) {
  services.files.setPickedFile(text, byteCount);
  await pressButton('Import from a file');
}

async function confirmErase() {
  await pressButton('Erase all my data');
  await pressButton('Erase everything');
}

const getStoredSettings = async ({ settingsStorage }) =>
  JSON.parse(await settingsStorage.getItem(SETTINGS_STORAGE_KEY));
const countNotes = async ({ databases }) => (await countRecords(databases.userConnection)).notes;

describe('export', () => {
  test.each([
    ['Export all data', 'runestead-2027-01-11.json'],
    ['Export journal as Markdown', 'runestead-journal-2027-01-11.md'],
  ])('%s shares %s', async (buttonName, fileName) => {
    const { files } = await openPersonalData({ isSeeded: true });

    await pressButton(buttonName);

    expect(files.sharedFiles).toEqual([
      { fileName, text: expect.stringContaining('Winter nights') },
    ]);
  });

  test('says when the journal has nothing to export', async () => {
    await openPersonalData();

    await pressButton('Export journal as Markdown');

    expect(screen.getByRole('alert')).toHaveTextContent(/no entries/);
  });
});

describe('import', () => {
  test('shows what it will add before it changes anything', async () => {
    const services = await openPersonalData();

    await pickBackupFile(services);

    expect(screen.getByText(/^2 journal entries\s1 calendar event/)).toBeOnTheScreen();
    expect(await countNotes(services)).toBe(0);
  });

  test('adds the records and applies the settings', async () => {
    const services = await openPersonalData();
    await pickBackupFile(services);

    await pressButton('Import');

    expect(await screen.findByLabelText('2 journal entries')).toBeOnTheScreen();
    expect(await getStoredSettings(services)).toMatchObject({ hemisphere: 'south' });
  });

  test('does not apply the settings when the switch is off', async () => {
    const services = await openPersonalData();
    await pickBackupFile(services);

    await pressControl('switch', 'Use its settings too');
    await pressButton('Import');

    expect(await getStoredSettings(services)).not.toMatchObject({ hemisphere: 'south' });
  });

  test('never returns the app to its introduction', async () => {
    const services = await openPersonalData();
    await pickBackupFile(
      services,
      buildBackupText({ settings: { theme: 'dark', hasSeenIntroduction: false } }),
    );

    await pressButton('Import');

    expect(await getStoredSettings(services)).toMatchObject({
      theme: 'dark',
      hasSeenIntroduction: true,
    });
  });

  test('finds nothing new in the same file twice', async () => {
    const services = await openPersonalData();
    await pickBackupFile(services);
    await pressButton('Import');

    await pickBackupFile(services);

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  test.each([
    ['truncated', BACKUP_TEXT.slice(0, 900), undefined, /cut short/],
    ['unknownFormat', '{"name":"other"}', undefined, /not a Runestead export/],
    ['newer', buildBackupText({ version: 2 }), undefined, /newer version/],
    ['oversized', BACKUP_TEXT, 100_000_001, /101 MB, and the limit is 100 MB/],
  ])('names the cause for a %s file', async (_name, text, byteCount, expectedMessage) => {
    const services = await openPersonalData();

    await pickBackupFile(services, text, byteCount);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await countNotes(services)).toBe(0);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await openPersonalData();

    await pressButton('Import from a file');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('erase', () => {
  test('offers an export and erases nothing until it is confirmed', async () => {
    const services = await openPersonalData({ isSeeded: true });

    await pressButton('Erase all my data');
    await pressButton('Export first');
    await pressButton('Cancel');

    expect(services.files.sharedFiles).toHaveLength(1);
    expect(await countNotes(services)).toBe(2);
  });

  test('returns to a new installation without a restart', async () => {
    await openPersonalData({ isSeeded: true });

    await confirmErase();
    await pressButton(/^Skip/);

    expect(await screen.findByText('0 / 50 XP')).toBeOnTheScreen();
    await openTab('Journal');
    expect(await screen.findByText('No entries yet — write your first.')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  silenceWarnings();

  test('of an import is reported and leaves the settings unchanged', async () => {
    const services = await openPersonalData();
    await pickBackupFile(services);
    injectWriteFailures(services.databases.userConnection);

    await pressButton('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing has been changed/);
    expect(await getStoredSettings(services)).toEqual({ hasSeenIntroduction: true });
  });

  test('of an erase is reported', async () => {
    const services = await openPersonalData({ isSeeded: true });
    injectWriteFailures(services.databases.userConnection);

    await confirmErase();

    expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
  });
});

describe('a damaged database', () => {
  const BANNER_NAME = /^Changes are not being saved/;

  async function launchWithCorruptFile() {
    const databases = createFakeDatabases();
    const files = createFakeFiles();
    databases.openUserConnection = async () =>
      files.deleteUserDatabaseFile.mock.calls.length > 0
        ? databases.userConnection
        : openConnection(globalThis.readDatabaseBytes('package.json'));
    return renderApp({ databases, files });
  }

  test('is explained and can be exported, and is not deleted', async () => {
    const { files } = await launchWithCorruptFile();

    await pressButton('Export damaged file');

    expect(screen.getByText('Your data file is damaged')).toBeOnTheScreen();
    expect(files.shareUserDatabaseFile).toHaveBeenCalledTimes(1);
    expect(files.deleteUserDatabaseFile).not.toHaveBeenCalled();
  });

  test('leaves the journal usable under a banner, without claiming that it is saved', async () => {
    await launchWithCorruptFile();
    await pressButton('Continue');
    await openTab('Journal');
    await pressButton('New entry');

    await fillField('Title', 'For now');

    expect(await screen.findByText('Kept until the app closes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });

  test('is replaced by a working file when the user erases all data', async () => {
    const services = await launchWithCorruptFile();
    await pressButton('Continue');
    await navigateToPersonalData();

    await confirmErase();
    await pressButton(/^Skip/);
    await navigateToPersonalData();
    await pickBackupFile(services);
    await pressButton('Import');

    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
    expect(await countNotes(services)).toBe(2);
  });
});
