import { isRunicText, readRunes } from './readRunes.js';
import { joinTokens, tokenizeText } from './transliterateText.js';
import { RUNE_SCRIPTS } from '../../constants/runeScripts.js';
import { removeInvisibleCharacters } from '../text/splitCharacters.js';

/**
 * Returns { isReading, script, scriptName, runes, latinText, output, tokens }. With isReading, text
 * is in runes and output is in Latin letters; otherwise the reverse.
 */
export function buildTranslation(text, { script, isShortTwig }) {
  const typedText = removeInvisibleCharacters(text).trim();
  if (isRunicText(text)) {
    const reading = readRunes(typedText, script);
    const scriptName = RUNE_SCRIPTS[reading.script].name;
    const output = reading.latinText;
    return { ...reading, isReading: true, scriptName, runes: typedText, output, tokens: [] };
  }
  const hasShortTwigs = script === 'younger' && isShortTwig;
  const variant = hasShortTwigs ? 'youngerShortTwig' : script;
  const tokens = tokenizeText(text, variant);
  const runes = joinTokens(tokens, variant);
  const scriptName = RUNE_SCRIPTS[script].name + (hasShortTwigs ? ', short-twig' : '');
  return {
    isReading: false,
    script,
    scriptName,
    runes,
    latinText: typedText,
    output: runes,
    tokens,
  };
}

/** Returns the tokens of each word. */
export function groupTokensByWord(tokens) {
  const words = [[]];
  for (const token of tokens) {
    if (token.kind === 'space') {
      words.push([]);
    } else {
      words.at(-1).push(token);
    }
  }
  return words.filter((word) => word.length > 0);
}
