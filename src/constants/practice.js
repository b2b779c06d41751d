// A slow rate, for both a voice and a silent reader.
export const MEDITATION_WORDS_PER_MINUTE = 130;

// One breath in, or one breath out.
export const HALF_BREATH_DURATION_MS = 5000;
