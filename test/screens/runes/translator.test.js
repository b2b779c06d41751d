import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../support/renderApp.js';
import { openRuneSegment, selectOption } from '../../support/runes.js';

async function translateText(text, scriptLabel = 'Elder') {
  const services = await openRuneSegment('Translator');
  await selectOption(scriptLabel);
  await fillField('Your text', text);
  return services;
}

test('shows the placeholder and no actions after the text is cleared', async () => {
  await translateText('thing');

  await pressButton('Clear text');

  expect(screen.getByText('Your runes will appear here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

test('splits the th of "warthog" when it is tapped, and joins it on a second tap', async () => {
  await translateText('warthog', 'Anglo-Saxon');

  await pressButton('Split th, Þorn');
  expect(screen.getByText('ᚹᚪᚱᛏᚻᚩᚷ')).toBeOnTheScreen();
  expect(screen.getByText('7 / 500')).toBeOnTheScreen();

  await pressButton('Join th, Tīr Hægl');
  expect(screen.getByText('ᚹᚪᚱᚦᚩᚷ')).toBeOnTheScreen();
});

test('copies Ogham with its space mark', async () => {
  const { clipboard } = await translateText('a b', 'Ogham');

  await pressButton('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('᚛ᚐ\u1680ᚁ᚜');
});

test('blocks a paste of 600 characters at 500 without splitting one', async () => {
  await translateText('a'.repeat(499) + '👍🏽'.repeat(101));

  expect(screen.getByLabelText('Your text')).toHaveDisplayValue(`${'a'.repeat(499)}👍🏽`);
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  expect(screen.getByText(/Only 500 characters fit/)).toBeOnTheScreen();
});

test('offers a digraph late in a long text after the breakdown is expanded', async () => {
  await translateText(`${'a '.repeat(30)}king`);

  await pressButton('Show every letter');

  expect(screen.getByRole('button', { name: 'Split ng, Ingwaz' })).toBeOnTheScreen();
});

test('switches Younger Futhark to short-twig forms', async () => {
  await translateText('Björn', 'Younger');

  await pressControl('switch', 'Short-twig forms');

  expect(screen.getByText('ᛓᛁᛆᚱᚿ')).toBeOnTheScreen();
});

test('reads pasted runes back and names their script', async () => {
  await translateText('ᚼᛅᚱᛅᛚᛏᚱ');

  expect(screen.getByText('haraltr')).toBeOnTheScreen();
  expect(screen.getByText('Read from Younger Futhark')).toBeOnTheScreen();
});

test('announces the output by rune name', async () => {
  await translateText('thing a');

  expect(screen.getByLabelText('Thurisaz Isa Ingwaz, Ansuz')).toBeOnTheScreen();
});

test('speaks the source text', async () => {
  const { speech } = await translateText('wart\u200chog');

  await pressButton('Listen');

  expect(speech.utterances.map(({ text }) => text)).toEqual(['warthog']);
});

test('shares the runes as an image', async () => {
  const { sharing } = await translateText('thing');

  await pressButton('Share');
  await pressButton('Share image');

  expect(sharing.shareView).toHaveBeenCalledTimes(1);
});

test('keeps the text and script while another segment is open', async () => {
  await translateText('ab', 'Ogham');

  await selectOption('Surname');
  expect(screen.queryByLabelText('Your text')).toBeNull();
  await selectOption('Translator');

  expect(screen.getByText('᚛ᚐᚁ᚜')).toBeOnTheScreen();
});

test('does not re-render the script picker on a keystroke', async () => {
  await translateText('a');
  const previousProps = screen.getByRole('radio', { name: 'Ogham' }).props;

  await fillField('Your text', 'ab');

  expect(screen.getByRole('radio', { name: 'Ogham' }).props).toBe(previousProps);
});
