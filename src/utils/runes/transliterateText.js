import {
  DIGRAPH_SEPARATOR,
  GLYPHS_BY_LETTER,
  LETTER_ALIASES,
  OGHAM_END_MARK,
  OGHAM_SPACE,
  OGHAM_START_MARK,
  RUNIC_DIVIDER,
  TRANSLITERATION_SCRIPTS,
} from '../../constants/transliteration.js';
import { removeInvisibleCharacters, splitCharacters } from '../text/splitCharacters.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the keys of GLYPHS_BY_LETTER that spell character, or null if it is not a Latin letter. */
function findLetters(character) {
  if (GLYPHS_BY_LETTER[character]) {
    return character;
  }
  const decomposed = character.normalize('NFKD');
  // The first mark can be part of the letter: ǭ is a long ǫ, not an o.
  const markedLetter = decomposed.slice(0, 2).normalize('NFC');
  if (markedLetter.length === 1 && GLYPHS_BY_LETTER[markedLetter]) {
    return markedLetter;
  }
  const baseLetters = decomposed.replace(COMBINING_MARKS, '');
  const letters = LETTER_ALIASES[baseLetters] ?? baseLetters;
  return [...letters].every((letter) => GLYPHS_BY_LETTER[letter]) ? letters : null;
}

function parseCharacters(text) {
  return splitCharacters(text)
    .map((character, index) => {
      const source = removeInvisibleCharacters(character).toLowerCase().normalize('NFC');
      const hasSeparator = character.includes(DIGRAPH_SEPARATOR);
      return { index, source, hasSeparator, letters: findLetters(source) };
    })
    .filter(({ source }) => source !== '');
}

function buildToken(character, nextCharacter, column) {
  const { index, source, letters, hasSeparator } = character;
  const spellLetters = (keys) => [...keys].map((key) => GLYPHS_BY_LETTER[key][column]).join('');
  if (!letters) {
    return { kind: /^\s/.test(source) ? 'space' : 'other', index, source, output: source };
  }
  const pair = nextCharacter?.letters ? letters + nextCharacter.letters : '';
  const digraphGlyph = GLYPHS_BY_LETTER[pair]?.[column];
  if (!digraphGlyph) {
    return { kind: 'letter', index, source, output: spellLetters(letters) };
  }
  return {
    kind: 'digraph',
    index,
    source: source + nextCharacter.source,
    isSplit: hasSeparator,
    output: hasSeparator ? spellLetters(pair) : digraphGlyph,
  };
}

/** A run of white space becomes one divider or its line breaks, and is dropped at either end. */
function collapseSpaces(tokens, divider) {
  const collapsedTokens = [];
  let whiteSpace = '';
  for (const token of tokens) {
    if (token.kind === 'space') {
      whiteSpace += token.source;
      continue;
    }
    if (whiteSpace !== '' && collapsedTokens.length > 0) {
      const lineBreakCount = whiteSpace.match(/\r\n|[\r\n\u2028\u2029]/g)?.length ?? 0;
      const output = lineBreakCount > 0 ? '\n'.repeat(lineBreakCount) : divider;
      collapsedTokens.push({ kind: 'space', index: token.index - 1, source: ' ', output });
    }
    whiteSpace = '';
    collapsedTokens.push(token);
  }
  return collapsedTokens;
}

/**
 * Returns [{ kind, index, source, output, isSplit? }]. kind is "letter", "digraph", "space" or
 * "other"; index is the token's first position in splitCharacters(text).
 */
export function tokenizeText(text, script) {
  const column = TRANSLITERATION_SCRIPTS.indexOf(script);
  if (column === -1) {
    throw new RangeError(
      `script must be one of ${TRANSLITERATION_SCRIPTS.join(', ')}, received ${script}`,
    );
  }
  const characters = parseCharacters(text);
  const tokens = [];
  for (let index = 0; index < characters.length;) {
    const token = buildToken(characters[index], characters[index + 1], column);
    tokens.push(token);
    index += token.kind === 'digraph' ? 2 : 1;
  }
  return collapseSpaces(tokens, script === 'ogham' ? OGHAM_SPACE : RUNIC_DIVIDER);
}

export function joinTokens(tokens, script) {
  const output = tokens.map((token) => token.output).join('');
  return script === 'ogham' && output !== '' ? OGHAM_START_MARK + output + OGHAM_END_MARK : output;
}

/** script is one of TRANSLITERATION_SCRIPTS. Digits, punctuation and other alphabets pass through. */
export function transliterateText(text, script) {
  return joinTokens(tokenizeText(text, script), script);
}
