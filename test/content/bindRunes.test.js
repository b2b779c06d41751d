import { getPage } from '../../src/utils/database/assetRepository.js';
import { getContentDatabase } from '../support/databases.js';

async function listFormulaRuneIds() {
  const { formulas } = await getPage(getContentDatabase(), 'bindRunes');
  return formulas.map(({ layers }) => layers.map((layer) => layer.runeId).sort());
}

test('there are twelve different formulas', async () => {
  expect(new Set((await listFormulaRuneIds()).map(String)).size).toBe(12);
});

test('no formula repeats a rune', async () => {
  const runeIdLists = await listFormulaRuneIds();

  expect(runeIdLists.map((runeIds) => [...new Set(runeIds)])).toEqual(runeIdLists);
});
