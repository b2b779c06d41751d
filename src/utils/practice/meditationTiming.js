import { MEDITATION_WORDS_PER_MINUTE } from '../../constants/practice.js';

/** The silence after a step, plus the time to read it if it is not spoken. */
export function getStepSeconds({ text, pauseSeconds = 1 }, { isSpoken }) {
  const readingSeconds = Math.ceil((text.split(/\s+/).length * 60) / MEDITATION_WORDS_PER_MINUTE);
  return isSpoken ? pauseSeconds : pauseSeconds + readingSeconds;
}

export function estimateMinutes(steps) {
  const totalSeconds = steps.reduce(
    (sum, step) => sum + getStepSeconds(step, { isSpoken: false }),
    0,
  );
  return Math.max(1, Math.round(totalSeconds / 60));
}

export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
