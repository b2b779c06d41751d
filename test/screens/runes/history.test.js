import { screen } from '@testing-library/react-native';

import { getPage } from '../../../src/utils/database/assetRepository.js';
import { readRunes } from '../../../src/utils/runes/readRunes.js';
import { getContentDatabase } from '../../support/databases.js';
import { pressButton } from '../../support/renderApp.js';
import { openRuneSegment, selectOption } from '../../support/runes.js';

async function openHistory() {
  await openRuneSegment('Library');
  await pressButton(/^How runes changed/);
}

test('opens on a timeline that starts in the 2nd century', async () => {
  await openHistory();

  expect(screen.getByText('2nd century')).toBeOnTheScreen();
});

test('opens a rune from the chart', async () => {
  await openHistory();
  await selectOption('Chart');

  await pressButton('Æsc, Anglo-Saxon Futhorc');

  expect(screen.getByRole('heading', { name: 'Æsc' })).toBeOnTheScreen();
});

test('shows an inscription with its transliteration and meaning', async () => {
  await openHistory();

  await selectOption('Inscriptions');

  expect(screen.getByText('ek hlewagastiz holtijaz horna tawido')).toBeOnTheScreen();
  expect(screen.getByText(/made the horn/)).toBeOnTheScreen();
});

test.each([
  ['younger', 16],
  ['elder', 24],
  ['anglosaxon', 33],
])('charts the %s runes, %i in all', async (script, expectedCount) => {
  const { chart } = await getPage(getContentDatabase(), 'runeHistory');

  const runeIds = chart.items.flatMap((row) => row[script].map(({ id }) => id));

  expect(new Set(runeIds).size).toBe(expectedCount);
});

test('gives six inscriptions whose runes read as their transliterations', async () => {
  const { inscriptions } = await getPage(getContentDatabase(), 'runeHistory');

  const readings = inscriptions.items.map(
    ({ runes, script }) => readRunes(runes, script).latinText,
  );

  expect(readings).toHaveLength(6);
  expect(readings).toEqual(
    inscriptions.items.map((item) => item.transliteration.replaceAll('þ', 'th')),
  );
});
