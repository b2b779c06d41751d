import { fireEvent, screen } from '@testing-library/react-native';

import { listNotes } from '../../../src/utils/database/noteRepository.js';
import { listXpByReason } from '../../../src/utils/database/xpRepository.js';
import { injectWriteFailures, silenceWarnings } from '../../support/failures.js';
import { createDatabasesWithNotes } from '../../support/personalData.js';
import {
  changeAppState,
  fillField,
  flushEffects,
  openTab,
  pressButton,
  renderApp,
} from '../../support/renderApp.js';

async function openEditor(buttonName = 'New entry', options = undefined) {
  const { databases } = await renderApp(options);
  await openTab('Journal');
  await pressButton(buttonName);
  await screen.findByLabelText('Title');
  return databases.userConnection;
}

const listStoredNotes = (connection) => listNotes(connection, { limit: 10 });

describe('autosave', () => {
  test.each([
    ['going back', () => pressButton('Back')],
    ['going to the background', () => changeAppState('background')],
    [
      'leaving the field',
      async () => {
        fireEvent(screen.getByLabelText('Entry text'), 'blur');
        await flushEffects();
      },
    ],
  ])(
    'stores the whole text in one note on %s straight after typing',
    async (_name, leaveEditor) => {
      const connection = await openEditor();

      for (const text of ['Cat', 'Cattle', 'Cattle die']) {
        fireEvent.changeText(screen.getByLabelText('Entry text'), text);
      }
      await leaveEditor();

      expect(await listStoredNotes(connection)).toMatchObject([{ body: 'Cattle die' }]);
    },
  );

  test('shows that the text is saved', async () => {
    await openEditor();

    await fillField('Title', 'Yule');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test.each(['New entry', 'Today’s stanza', 'Today’s rune'])(
    'stores and awards nothing for an untouched note from %s',
    async (buttonName) => {
      const connection = await openEditor(buttonName);

      await fillField('Title', ' ');
      await pressButton('Back');

      expect(await listStoredNotes(connection)).toEqual([]);
      expect(await listXpByReason(connection)).toEqual([]);
    },
  );

  test('awards 3 XP for each of the first three notes of a day', async () => {
    const connection = await openEditor();

    for (const title of ['One', 'Two', 'Three', 'Four']) {
      await fillField('Title', title);
      await pressButton('Back');
      await pressButton('New entry');
    }

    expect(await listXpByReason(connection)).toEqual([{ reason: 'noteCreated', points: 9 }]);
  });

  test('does not restore a note that is deleted with a change pending', async () => {
    const connection = await openEditor();

    await fillField('Title', 'Short-lived');
    await pressButton('Delete entry');
    await pressButton('Delete');
    await changeAppState('background');

    expect(await listStoredNotes(connection)).toEqual([]);
  });
});

describe('a failed write', () => {
  silenceWarnings();

  test('keeps the text on screen and stores it on Retry', async () => {
    const connection = await openEditor();
    const restoreWrites = injectWriteFailures(connection);
    await fillField('Entry text', 'Do not lose this');
    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Do not lose this');

    restoreWrites();
    await pressButton('Retry');

    expect(await listStoredNotes(connection)).toMatchObject([{ body: 'Do not lose this' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('keeps the editor open on Back', async () => {
    const restoreWrites = injectWriteFailures(await openEditor());
    await fillField('Entry text', 'Do not lose this');

    await pressButton('Back');
    await pressButton('Keep editing');
    restoreWrites();

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Do not lose this');
  });

  test('lets the user leave without saving', async () => {
    injectWriteFailures(await openEditor());
    await fillField('Entry text', 'Not needed');

    await pressButton('Back');
    await pressButton('Leave without saving');

    expect(await screen.findByText('No entries yet — write your first.')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('shows a counter near the limit', async () => {
    await openEditor();

    await fillField('Title', 'a'.repeat(100));

    expect(screen.getByText('Title: 100 / 120')).toBeOnTheScreen();
  });

  test('says how much of a long paste did not fit', async () => {
    await openEditor();

    await fillField('Entry text', 'a'.repeat(51_200));

    expect(screen.getByRole('alert')).toHaveTextContent(/50,000 characters\. 1,200 characters/);
    expect(screen.getByLabelText('Entry text').props.value).toHaveLength(50_000);
  });

  test('keeps a tag that is too long in its field, with the reason', async () => {
    await openEditor();

    await fillField('Add a tag', `${'a'.repeat(31)},`);

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 characters/);
    expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue(/a{31}/);
  });
});

describe('tags', () => {
  test('stores a tag that was typed but not confirmed', async () => {
    const connection = await openEditor();

    await fillField('Add a tag', '#Yule,');
    await fillField('Add a tag', 'Full moon');
    await pressButton('Back');

    expect(await listStoredNotes(connection)).toMatchObject([{ tags: ['yule', 'full moon'] }]);
  });

  test('suggests the tags of other notes', async () => {
    await openEditor('New entry', {
      databases: await createDatabasesWithNotes([{ tags: ['blót'] }]),
    });
    fireEvent(screen.getByLabelText('Add a tag'), 'focus');
    await fillField('Add a tag', 'blo');

    await pressButton('Add tag blót');

    expect(screen.getByRole('button', { name: 'Remove tag blót' })).toBeOnTheScreen();
  });

  test('removes a tag', async () => {
    const databases = await createDatabasesWithNotes([{ title: 'Tagged', tags: ['a', 'b'] }]);
    const connection = await openEditor(/^Tagged/, { databases });

    await pressButton('Remove tag a');
    await pressButton('Back');

    expect(await listStoredNotes(connection)).toMatchObject([{ tags: ['b'] }]);
  });
});

test('links a reopened note back to the rune that it started from', async () => {
  await openEditor('Today’s rune');
  await fillField('Title', 'On trust');
  await pressButton('Back');
  await pressButton(/^On trust/);

  await pressButton('Written about Ehwaz');

  expect(await screen.findByRole('heading', { name: 'Ehwaz' })).toBeOnTheScreen();
});

test('keeps the note when its deletion is cancelled', async () => {
  const connection = await openEditor(/^Kept/, {
    databases: await createDatabasesWithNotes([{ title: 'Kept' }]),
  });

  await pressButton('Delete entry');
  await pressButton('Cancel');

  expect(await listStoredNotes(connection)).toHaveLength(1);
});

test('re-renders only the field that receives a keystroke', async () => {
  await openEditor();
  await fillField('Entry text', 'a');
  const getOtherProps = () =>
    ['Title', 'Add a tag'].map((label) => screen.getByLabelText(label).props);
  const propsBefore = getOtherProps();

  await fillField('Entry text', 'ab');

  expect(getOtherProps().map((props, index) => props === propsBefore[index])).toEqual([true, true]);
});
