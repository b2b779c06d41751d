import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput.js';
import { NOTE_FIELDS } from '../../constants/journal.js';
import { truncateNoteEdit } from '../../utils/journal/truncateNoteEdit.js';

/**
 * The title or the body, growing with its text. TextInput's maxLength is not used, because it cuts a
 * paste silently. onEdit receives { name, length, omittedCount }.
 */
export function NoteTextField({ control, name, onEdit, style, ...inputProps }) {
  const { label, maxLength, isSingleParagraph } = NOTE_FIELDS[name];
  const {
    field: { ref, value, onChange },
  } = useController({ control, name });
  // Writing starts after a prefilled quote. From the first focus, the input owns its selection.
  const [initialSelection, setInitialSelection] = useState(
    inputProps.autoFocus ? { start: value.length, end: value.length } : undefined,
  );

  function changeText(inputText) {
    const editedText = isSingleParagraph ? inputText.replace(/[\r\n]+/g, ' ') : inputText;
    const { text, omittedCount } = truncateNoteEdit(value, editedText, maxLength);
    onChange(text);
    onEdit({ name, length: text.length, omittedCount });
  }

  return (
    <AppTextInput
      ref={ref}
      multiline
      scrollEnabled={false}
      label={label}
      value={value}
      selection={initialSelection}
      onFocus={() => setInitialSelection(undefined)}
      onChangeText={changeText}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
