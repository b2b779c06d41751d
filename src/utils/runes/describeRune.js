import { AETT_ORDINALS } from '../../constants/runeScripts.js';
import { normalizeSearchText } from '../search/normalizeSearchText.js';

/** altNames also holds accent-free spellings for search, which are not names of their own. */
function listDistinctAltNames({ name, altNames }) {
  const spellings = [name, ...altNames].map(normalizeSearchText);
  return altNames.filter((_, index) => spellings.indexOf(spellings[index + 1]) === index + 1);
}

export function listRuneFacts(rune) {
  return [
    { label: 'Letter', value: rune.transliteration },
    { label: 'Sound', value: rune.sound },
    { label: 'Name means', value: rune.nameMeaning },
    rune.aett
      ? { label: 'Ætt', value: `${rune.group}, the ${AETT_ORDINALS[rune.aett - 1]} of three` }
      : { label: 'Group', value: rune.group },
    { label: 'Also called', value: listDistinctAltNames(rune).join(', ') },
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

/** Returns spellRunes(text), which names each glyph for a screen reader: "ᚠᚢ" becomes "Fehu Uruz". */
export function createRuneSpeller(runes) {
  const namesByGlyph = new Map(
    runes.flatMap(({ glyph, shortTwigGlyph = glyph, name }) => [
      [glyph, name],
      [shortTwigGlyph, name],
    ]),
  );
  return (text) =>
    text
      .replace(/[᚛᚜]/g, '')
      .replace(/[\u1680᛫]/g, ', ')
      .replace(/[\u1681-\u16ff]/g, (glyph) => ` ${namesByGlyph.get(glyph) ?? glyph}`)
      .replace(/ +/g, ' ')
      .trim();
}
