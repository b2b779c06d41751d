import { array, assert, constantFrom, property } from 'fast-check';

import {
  createMeditationState,
  reduceMeditation,
} from '../../../src/utils/practice/reduceMeditation.js';

// 13 words take 6 seconds to read.
const TEXT = Array(13).fill('word').join(' ');
const STEPS = [
  { text: TEXT, pauseSeconds: 2 },
  { text: TEXT, pauseSeconds: 30 },
];

function applyActions(actions) {
  return actions.reduce(reduceMeditation, createMeditationState(STEPS));
}

test('starts the next step when the silence after the speech is over', () => {
  expect(applyActions(['finishSpeech', 'countSecond', 'countSecond'])).toMatchObject({
    stepIndex: 1,
    remainingSeconds: null,
  });
});

test('adds reading time to a step that is not spoken', () => {
  expect(applyActions(['disableVoice']).remainingSeconds).toBe(8);
});

test('keeps the countdown when the voice is turned off during a silence', () => {
  expect(applyActions(['finishSpeech', 'disableVoice']).remainingSeconds).toBe(2);
});

test('stays finished after the last step', () => {
  expect(applyActions(['goToNextStep', 'goToNextStep', 'pause']).status).toBe('finished');
});

test('always has a current step, and never waits for a voice that is off', () => {
  const action = constantFrom(
    'pause',
    'resume',
    'goToNextStep',
    'goToPreviousStep',
    'finishSpeech',
    'countSecond',
    'enableVoice',
    'disableVoice',
  );
  assert(
    property(array(action), (actions) => {
      const { stepIndex, isVoiceOn, remainingSeconds } = applyActions(actions);
      expect(STEPS[stepIndex]).toBeDefined();
      expect(isVoiceOn || remainingSeconds > 0).toBe(true);
    }),
  );
});
