import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LetterBreakdown } from './LetterBreakdown.js';
import { TranslationActions } from './TranslationActions.js';
import { TranslationCard } from './TranslationCard.js';
import { TranslatorExamples } from './TranslatorExamples.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_TRANSLATOR_LENGTH } from '../../../constants/transliteration.js';
import { FONTS } from '../../../constants/typography.js';
import { buildTranslation } from '../../../utils/runes/buildTranslation.js';
import { truncateTranslatorEdit, toggleDigraph } from '../../../utils/runes/editTranslatorText.js';
import { splitCharacters } from '../../../utils/text/splitCharacters.js';

const LIMIT_MESSAGE = `Only ${MAX_TRANSLATOR_LENGTH} characters fit, so the rest was left out.`;

/** The text font has no runes, and not every phone has a fallback for them. */
function getRuneInputStyle(script) {
  return { fontFamily: script === 'ogham' ? FONTS.ogham : FONTS.runic };
}

export function TranslatorEditor({ scriptChoice }) {
  const [{ text, isTruncated }, setInput] = useState({ text: '', isTruncated: false });
  const translation = buildTranslation(text, scriptChoice);

  function changeText(editedText) {
    const limitedText = truncateTranslatorEdit(text, editedText);
    setInput({ text: limitedText, isTruncated: limitedText !== editedText });
  }

  const toggleDigraphAt = useCallback((characterIndex) => {
    setInput((input) => ({ ...input, text: toggleDigraph(input.text, characterIndex) }));
  }, []);

  return (
    <>
      <TextField
        multiline
        label="Your text"
        placeholder="Type a name or a phrase, or paste runes"
        counter={`${splitCharacters(text).length} / ${MAX_TRANSLATOR_LENGTH}`}
        error={isTruncated ? LIMIT_MESSAGE : undefined}
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        inputStyle={[styles.input, translation.isReading && getRuneInputStyle(translation.script)]}
      />
      <TranslationCard translation={translation} onClear={() => changeText('')} />
      {translation.output === '' ? (
        <TranslatorExamples onSelect={changeText} />
      ) : (
        <TranslationActions translation={translation} />
      )}
      {translation.tokens.length > 0 && (
        <LetterBreakdown translation={translation} onToggleDigraph={toggleDigraphAt} />
      )}
    </>
  );
}

// The field scrolls beyond this height, so that the output stays near it.
const styles = StyleSheet.create({ input: { minHeight: 76, maxHeight: 140 } });
