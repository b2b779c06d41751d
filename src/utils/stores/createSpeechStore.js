import { createStore } from 'zustand';

import { checkVoiceAvailability } from './checkVoiceAvailability.js';
import { respellForSpeech } from '../speech/respellForSpeech.js';
import { splitUtterances } from '../speech/splitUtterances.js';

const IDLE_STATE = { status: 'idle', ownerId: null, texts: [], index: 0, onFinish: undefined };

/**
 * The app's one speech player. It speaks texts one at a time, because Android cannot pause: pausing
 * stops the voice and keeps the index. status is idle, playing or paused.
 */
export function createSpeechStore({ speech, getRate, onUnavailable }) {
  let hasVoice = false;
  // Every command increments this, which cancels the playback loop of the previous command.
  let playbackId = 0;

  return createStore((set, get) => {
    async function speakFrom(startIndex, isCancelled) {
      const { texts } = get();
      for (let index = startIndex; index < texts.length && !isCancelled(); index += 1) {
        set({ index });
        for (const utterance of splitUtterances(respellForSpeech(texts[index]))) {
          if (!isCancelled()) {
            await speech.speak(utterance, { rate: getRate() });
          }
        }
      }
    }

    async function startPlayback(startIndex) {
      playbackId += 1;
      const ownPlaybackId = playbackId;
      const isCancelled = () => ownPlaybackId !== playbackId;
      set({ status: 'playing', index: startIndex });
      try {
        await speech.stop();
        hasVoice = hasVoice || (await checkVoiceAvailability(speech));
        if (hasVoice) {
          await speakFrom(startIndex, isCancelled);
        }
      } catch (error) {
        console.warn(
          `startPlayback failed for ownerId ${get().ownerId} at index ${get().index}`,
          error,
        );
        hasVoice = false;
      }
      if (isCancelled()) {
        return false;
      }
      const { onFinish } = get();
      set(IDLE_STATE);
      if (hasVoice) {
        onFinish?.();
      } else {
        onUnavailable();
      }
      return hasVoice;
    }

    function cancelPlayback(nextState) {
      playbackId += 1;
      set(nextState);
      speech.stop().catch((error) => console.warn('speech.stop failed', error));
    }

    return {
      ...IDLE_STATE,
      /**
       * Resolves to true if every text was spoken without interruption. onFinish is called after the
       * last text, even if playback was paused or moved on the way.
       */
      play(ownerId, texts, startIndex = 0, onFinish = undefined) {
        set({ ownerId, texts, index: startIndex, onFinish });
        return startPlayback(startIndex);
      },
      pause: () => cancelPlayback({ status: 'paused' }),
      resume: () => startPlayback(get().index),
      seek(requestedIndex) {
        const index = Math.min(Math.max(requestedIndex, 0), get().texts.length - 1);
        return get().status === 'playing' ? startPlayback(index) : set({ index });
      },
      stop(ownerId) {
        if (get().ownerId === ownerId) {
          cancelPlayback(IDLE_STATE);
        }
      },
    };
  });
}
