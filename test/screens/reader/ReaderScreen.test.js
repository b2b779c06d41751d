import { screen } from '@testing-library/react-native';

import { openHavamal, scrollReaderToPassage, measureReader } from '../../support/reader.js';
import {
  openSearchResult,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp.js';

async function expectTotalXp(totalXp) {
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByText(`${totalXp} / 50 XP`)).toBeOnTheScreen();
}

test('awards no XP for opening a long chapter', async () => {
  await renderApp();

  await openHavamal(1);
  await measureReader();

  await expectTotalXp(0);
});

test('awards no XP for jumping to the last stanza', async () => {
  await renderApp();

  await openHavamal(79);
  await measureReader();

  await expectTotalXp(0);
});

test('awards 10 XP once for scrolling to the end twice', async () => {
  await renderApp();
  await openHavamal(80);
  await measureReader();

  await scrollReaderToPassage(17);
  await scrollReaderToPassage(0);
  await scrollReaderToPassage(17);

  await expectTotalXp(10);
});

test('offers the scrolled-to stanza after a relaunch', async () => {
  const services = await renderApp();
  await openHavamal(80);
  await measureReader();
  await scrollReaderToPassage(5);
  screen.unmount();

  await renderApp(services);
  await openTab('Library');

  expect(
    await screen.findByRole('button', { name: 'Continue reading, Hávamál 85' }),
  ).toBeOnTheScreen();
});

test('opens another chapter from the contents', async () => {
  await renderApp();
  await openHavamal(1);

  await pressButton('Contents');
  await pressButton(/Stanzas 138–145/);

  expect(await screen.findByRole('button', { name: /^Stanza 138\./ })).toBeOnTheScreen();
});

test.each([
  [/^Next chapter/, 'Stanzas 146–164'],
  ['Previous chapter', 'Stanzas 111–137'],
])('%s opens %s', async (buttonName, chapterLabel) => {
  await renderApp();
  await openHavamal(138);

  await pressButton(buttonName);

  expect(await screen.findByText(chapterLabel)).toBeOnTheScreen();
});

test('copies a stanza with its citation', async () => {
  const { clipboard } = await renderApp();
  await openHavamal(77);

  await pressButton(/^Stanza 77\./);
  await pressButton('Copy with citation');

  expect(clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^Cattle die,\n[^]+\n— Hávamál 77$/),
  );
});

test('marks a starred stanza', async () => {
  await renderApp();
  await openHavamal(1);

  await pressButton(/^Stanza 2\./);
  await pressButton('Star');

  expect(await screen.findByRole('button', { name: /^Stanza 2, starred/ })).toBeOnTheScreen();
});

test('previews the entry of a tapped name', async () => {
  await renderApp();
  await openSearchResult('thrymskvida 1', /^Þrymskviða 1,/);

  await pressControl('link', 'Jörð');

  expect(await screen.findByRole('heading', { name: /^Jörð/ })).toBeOnTheScreen();
});

test('keeps the reading position after a look at the stanza of the day', async () => {
  await renderApp();
  await openHavamal(19);
  await pressButton('Back');
  await pressButton('Back');

  await pressButton(/^Stanza of the day/);
  await measureReader();
  await pressButton('Back');
  await openTab('Library');

  expect(
    await screen.findByRole('button', { name: 'Continue reading, Hávamál 19' }),
  ).toBeOnTheScreen();
});
