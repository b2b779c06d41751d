import { useId } from 'react';

import { IconButton } from './IconButton.js';
import { useSpeech, useSpeechState } from '../utils/hooks/useSpeech.js';

/** Speaks texts in order, or stops them. */
export function SpeechButton({ texts, ...buttonProps }) {
  const ownerId = useId();
  const { play, stop } = useSpeech(ownerId);
  const isSpeaking = useSpeechState((state) => state.ownerId === ownerId);
  return isSpeaking ? (
    <IconButton
      label="Stop listening"
      icon="stop-circle"
      color="accent"
      onPress={stop}
      {...buttonProps}
    />
  ) : (
    <IconButton
      label="Listen"
      icon="volume-high-outline"
      onPress={() => play(texts)}
      {...buttonProps}
    />
  );
}
