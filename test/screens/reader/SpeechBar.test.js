import { act, screen } from '@testing-library/react-native';

import { createFakeSpeech } from '../../fakes/speech.js';
import { openHavamal } from '../../support/reader.js';
import { flushEffects, pressButton, renderApp } from '../../support/renderApp.js';

async function listenFromStanza(stanzaNumber, options) {
  const { speech } = await renderApp(options);
  await openHavamal(1);
  await pressButton(new RegExp(`^Stanza ${stanzaNumber}\\.`));
  await pressButton('Listen from here');
  return speech;
}

async function finishUtterance(speech) {
  await act(speech.finishUtterance);
  await flushEffects();
}

function getSpokenPassage() {
  return screen.getByRole('button', { selected: true });
}

test('highlights the next stanza when a stanza ends', async () => {
  const speech = await listenFromStanza(2);

  await finishUtterance(speech);

  expect(getSpokenPassage()).toHaveAccessibleName(/^Stanza 3\./);
});

test('re-renders only the two passages involved when the speech index changes', async () => {
  const speech = await listenFromStanza(2);
  const listRowProps = () =>
    screen.getAllByRole('button', { name: /^Stanza [1-6]\./ }).map((row) => row.props);
  const previousProps = listRowProps();

  await finishUtterance(speech);

  expect(listRowProps().map((props, index) => props !== previousProps[index])).toEqual([
    false,
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('restarts stanza 5 after a pause in stanza 5', async () => {
  const speech = await listenFromStanza(5);

  await pressButton('Pause');
  await pressButton('Play');

  expect(speech.utterances).toEqual([speech.utterances[0], speech.utterances[0]]);
});

test.each([
  ['Next passage', /^Stanza 4\./],
  ['Previous passage', /^Stanza 2\./],
])('%s moves by one stanza', async (buttonName, expectedName) => {
  await listenFromStanza(3);

  await pressButton(buttonName);

  expect(getSpokenPassage()).toHaveAccessibleName(expectedName);
});

test('applies a new rate at once', async () => {
  const speech = await listenFromStanza(1);

  await pressButton(/^Speech rate/);

  expect(speech.utterances.map((utterance) => utterance.rate)).toEqual([1, 1.25]);
});

test('stops when the user leaves', async () => {
  const speech = await listenFromStanza(1);

  await pressButton('Back');

  expect(speech.isSpeaking()).toBe(false);
});

test('says when the device has no voice', async () => {
  await listenFromStanza(1, { speech: createFakeSpeech({ listVoices: async () => [] }) });

  expect(await screen.findByText('Speech not available on this device')).toBeOnTheScreen();
});

test('counts a chapter as read when it is heard to the end after a pause', async () => {
  const { speech } = await renderApp();
  await openHavamal(79);
  await pressButton('Listen');
  await pressButton('Pause');
  await pressButton('Play');

  await finishUtterance(speech);

  expect(await screen.findByText('Chapter read · +10 XP')).toBeOnTheScreen();
});

test('keeps the screen awake while it speaks', async () => {
  const { keepAwake } = await renderApp();
  await openHavamal(1);

  await pressButton('Listen');

  expect(keepAwake.isActive).toBe(true);
});
