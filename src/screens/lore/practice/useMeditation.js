import { useEffect, useId, useReducer } from 'react';
import { AppState } from 'react-native';

import { useKeepAwake } from '../../../utils/hooks/useKeepAwake.js';
import { useSpeech } from '../../../utils/hooks/useSpeech.js';
import {
  createMeditationState,
  reduceMeditation,
} from '../../../utils/practice/reduceMeditation.js';

/** Plays steps: speaks each, then counts down its silence. Returns [state, dispatch] of reduceMeditation. */
export function useMeditation(steps) {
  const [state, dispatch] = useReducer(reduceMeditation, steps, createMeditationState);
  const { play, stop } = useSpeech(useId());
  const { stepIndex, remainingSeconds } = state;
  const isPlaying = state.status === 'playing';
  const isSpeaking = isPlaying && remainingSeconds === null;
  const isCounting = isPlaying && remainingSeconds !== null;

  useKeepAwake(isPlaying);

  useEffect(() => {
    if (!isSpeaking) {
      return undefined;
    }
    let isCurrent = true;
    // Without a working voice, the meditation continues in silence.
    play([steps[stepIndex].text]).then(
      (hasFinished) => isCurrent && dispatch(hasFinished ? 'finishSpeech' : 'disableVoice'),
    );
    return () => {
      isCurrent = false;
      stop();
    };
  }, [isSpeaking, play, stepIndex, steps, stop]);

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const intervalId = setInterval(() => dispatch('countSecond'), 1000);
    return () => clearInterval(intervalId);
  }, [isCounting, stepIndex]);

  // The system suspends timers in the background, which would stop the countdown while status is still playing.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        dispatch('pause');
      }
    });
    return () => subscription.remove();
  }, []);

  return [state, dispatch];
}
