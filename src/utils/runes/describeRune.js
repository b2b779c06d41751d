import { AETT_ORDINALS } from '../../constants/runeScripts.js';

export function listRuneFacts(rune) {
  return [
    { label: 'Letter', value: rune.transliteration },
    { label: 'Sound', value: rune.sound },
    { label: 'Name means', value: rune.nameMeaning },
    rune.aett
      ? { label: 'Ætt', value: `${rune.group}, the ${AETT_ORDINALS[rune.aett - 1]} of three` }
      : { label: 'Group', value: rune.group },
    { label: 'Also called', value: rune.altNames.join(', ') },
  ];
}

export function listSpokenTexts(rune) {
  return [
    `${rune.name}. ${rune.keywords}.`,
    rune.history,
    rune.meaning,
    rune.reversedMeaning ?? rune.symmetryNote,
  ].filter(Boolean);
}
