import dayjs from 'dayjs';

import { CAST_POSITIONS } from '../../constants/compass.js';
import { getElderRune } from '../runes/getElderRune.js';

export function formatDrawnRune({ runeId, isReversed }) {
  return `${getElderRune(runeId).name}${isReversed ? ' reversed' : ''}`;
}

export function formatDrawnRunes(drawnRunes) {
  return drawnRunes.map(formatDrawnRune).join(' · ');
}

export function formatSpinTime(spin) {
  return dayjs(spin.createdAt).format('D MMMM YYYY · HH:mm');
}

/** Adds title, keywords and text to each drawn rune, and in a cast its position. runes is from listRuneReadings. */
export function buildReadings(drawnRunes, runes) {
  return drawnRunes.map((drawnRune, index) => {
    const { keywords, reading, reversedReading } = runes.find(({ id }) => id === drawnRune.runeId);
    return {
      ...drawnRune,
      position: drawnRunes.length > 1 ? CAST_POSITIONS[index] : null,
      title: formatDrawnRune(drawnRune),
      keywords,
      text: (drawnRune.isReversed && reversedReading) || reading,
    };
  });
}

/** The origin of a journal note about spin. */
export function buildNoteOrigin(spin, runes) {
  const paragraphs = buildReadings(spin.runes, runes).map(({ position, title, text }) =>
    position ? `${position}: ${title}. ${text}` : text,
  );
  return {
    targetType: 'compassSpin',
    targetId: spin.id,
    label: `Rune Compass: ${formatDrawnRunes(spin.runes)}`,
    quote: paragraphs.join('\n\n'),
  };
}
