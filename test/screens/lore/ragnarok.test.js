import { screen } from '@testing-library/react-native';

import { getPage } from '../../../src/utils/database/assetRepository.js';
import { listDetails } from '../../../src/utils/database/queryDetails.js';
import { getContentDatabase } from '../../support/databases.js';
import { renderSection } from '../../support/openLore.js';
import { pressButton } from '../../support/renderApp.js';

test('pairs the same opponents as the entries do', async () => {
  const { duels } = await getPage(getContentDatabase(), 'ragnarok');
  const entries = await listDetails(getContentDatabase(), 'SELECT details FROM entry');

  const pagePairs = duels.flatMap(({ god, foe }) => [`${god.id} ${foe.id}`, `${foe.id} ${god.id}`]);
  const entryPairs = entries.flatMap((entry) =>
    entry.ragnarokOpponents.map(({ id }) => `${entry.id} ${id}`),
  );

  expect(pagePairs.sort()).toEqual(entryPairs.sort());
});

test.each([
  ['Garmr, Falls', 'Garmr'],
  ['Líf and Lífþrasir', 'Líf and Lífþrasir'],
])('opens the entry behind "%s"', async (label, expectedTitle) => {
  await renderSection('Ragnarök');

  await pressButton(label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
