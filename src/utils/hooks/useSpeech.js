import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime.js';

/** Subscribes to one value of the speech store. */
export function useSpeechState(selectValue) {
  return useStore(useRuntime().speechStore, selectValue);
}

/** Returns { play(texts, startIndex, onFinish), stop() } for ownerId. Its speech stops when the screen loses focus. */
export function useSpeech(ownerId) {
  const { speechStore } = useRuntime();
  const play = useCallback(
    (...args) => speechStore.getState().play(ownerId, ...args),
    [ownerId, speechStore],
  );
  const stop = useCallback(() => speechStore.getState().stop(ownerId), [ownerId, speechStore]);
  useFocusEffect(useCallback(() => stop, [stop]));
  return { play, stop };
}
