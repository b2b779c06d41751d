import { useEffect, useId, useReducer } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../utils/hooks/useRuntime.js';
import { useSpeech } from '../../../utils/hooks/useSpeech.js';
import {
  createMeditationState,
  reduceMeditation,
} from '../../../utils/practice/reduceMeditation.js';

function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate().catch((error) => console.warn('keepAwake.activate failed', error));
    return () => {
      keepAwake.deactivate().catch((error) => console.warn('keepAwake.deactivate failed', error));
    };
  }, [isEnabled, keepAwake]);
}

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
      (wasSpoken) => isCurrent && dispatch(wasSpoken ? 'finishSpeech' : 'disableVoice'),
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

  // The system suspends timers in the background, which would stall the meditation unannounced.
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
