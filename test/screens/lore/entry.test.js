import { act, fireEvent, screen } from '@testing-library/react-native';

import { listFavourites } from '../../../src/utils/database/favouriteRepository.js';
import { renderEntry } from '../../support/openLore.js';
import { flushEffects, pressButton, pressControl } from '../../support/renderApp.js';

test('shows the other names, pronunciation, facts and source', async () => {
  await renderEntry('Gods', 'Þórr');

  for (const text of [/Hlórriði/, /^Say “/, 'Role', 'Position', 'Goal', /^Source: /]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows both of Fenrir’s opponents', async () => {
  await renderEntry('Creatures', 'Fenrir');

  expect(screen.getAllByRole('button', { name: /^Foe at Ragnarök, (Óðinn|Víðarr)/ })).toHaveLength(
    2,
  );
});

test('retraces a chain of links with Back', async () => {
  await renderEntry('Gods', 'Þórr');
  await pressButton('Wife, Sif');
  expect(screen.getByRole('heading', { name: 'Sif' })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Þórr' })).toBeOnTheScreen();
});

test('opens an entry from its name in the text', async () => {
  await renderEntry('Gods', 'Þórr');

  await pressControl('link', 'Mjölnir');

  expect(screen.getByRole('heading', { name: 'Mjölnir' })).toBeOnTheScreen();
});

test('opens the Reader at a cited passage', async () => {
  await renderEntry('Gods', 'Þórr');

  await pressButton('Grímnismál 24');

  expect(await screen.findByText(/I think Bilskirnir has in all/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'In the texts' })).not.toBeOnTheScreen();
});

test('repeats the title in the header after scrolling', async () => {
  await renderEntry('Gods', 'Þórr');

  fireEvent.scroll(screen.getByText('Role'), { nativeEvent: { contentOffset: { y: 600 } } });

  expect(screen.getAllByRole('heading', { name: 'Þórr' })).toHaveLength(2);
});

test('speaks the text without its citations', async () => {
  const { speech } = await renderEntry('Gods', 'Þórr');

  await pressButton('Listen');
  for (let index = 0; index < 2; index += 1) {
    await act(speech.finishUtterance);
    await flushEffects();
  }

  expect(speech.utterances[2].text).toMatch(/^Thor, the son of Odin/);
  expect(speech.utterances[2].text).not.toMatch(/Gylfaginning/);
});

test('stars the entry', async () => {
  const { databases } = await renderEntry('Gods', 'Þórr');

  await pressButton('Add to Favourites');

  expect(await listFavourites(databases.userConnection)).toMatchObject([
    { targetType: 'entry', targetId: 'thor', label: 'Þórr' },
  ]);
});

test('shows a name’s elements and copies its runes', async () => {
  const { clipboard } = await renderEntry('Names', 'Guðrún');

  await pressButton('Copy runes');

  expect(screen.getByText('rún')).toBeOnTheScreen();
  expect(clipboard.copyText).toHaveBeenCalledWith('ᚴᚢᚦᚱᚢᚾ');
});
