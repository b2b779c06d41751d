import { getStepSeconds } from './meditationTiming.js';

function enterStep(state, stepIndex) {
  const { steps, isVoiceOn } = state;
  if (stepIndex === steps.length) {
    return { ...state, status: 'finished' };
  }
  const remainingSeconds = isVoiceOn ? null : getStepSeconds(steps[stepIndex], { isSpoken: false });
  return { ...state, stepIndex, remainingSeconds };
}

/** status is playing, paused or finished. remainingSeconds is null until the step has been spoken. */
export function createMeditationState(steps) {
  return { steps, status: 'playing', isVoiceOn: true, stepIndex: 0, remainingSeconds: null };
}

const TRANSITIONS = {
  pause: (state) => ({ ...state, status: 'paused' }),
  resume: (state) => ({ ...state, status: 'playing' }),
  goToNextStep: (state) => enterStep(state, state.stepIndex + 1),
  goToPreviousStep: (state) => enterStep(state, Math.max(state.stepIndex - 1, 0)),
  finishSpeech: (state) => ({
    ...state,
    remainingSeconds: getStepSeconds(state.steps[state.stepIndex], { isSpoken: true }),
  }),
  countSecond: (state) =>
    state.remainingSeconds > 1
      ? { ...state, remainingSeconds: state.remainingSeconds - 1 }
      : enterStep(state, state.stepIndex + 1),
  enableVoice: (state) => enterStep({ ...state, isVoiceOn: true }, state.stepIndex),
  disableVoice: (state) =>
    state.remainingSeconds === null
      ? enterStep({ ...state, isVoiceOn: false }, state.stepIndex)
      : { ...state, isVoiceOn: false },
};

/** action is a key of TRANSITIONS. A finished meditation no longer changes. */
export function reduceMeditation(state, action) {
  return state.status === 'finished' ? state : TRANSITIONS[action](state);
}
