import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/AlertText.js';
import { AppTextInput } from '../../components/AppTextInput.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { Icon } from '../../components/Icon.js';
import { MIN_TOUCH_SIZE } from '../../constants/theme.js';
import { collectTags, suggestTags } from '../../utils/journal/tags.js';

// A comma, or the hash sign that starts the next tag.
const TAG_END_PATTERN = /,|\S\s*#/;

/** A comma, the return key or a suggestion confirms a tag. Suggestions appear once the field is used. */
export function TagField({ control, knownTags, onBlur }) {
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: inputField, fieldState } = useController({ control, name: 'tagInput' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const tags = tagsField.value;
  const suggestions = isSuggesting
    ? suggestTags({ tags, tagInput: inputField.value }, knownTags)
    : [];

  function confirmInput(tagInput) {
    const allTags = collectTags({ tags, tagInput }, knownTags);
    const isRejected = tagInput !== '' && allTags === tags;
    tagsField.onChange(allTags);
    inputField.onChange(isRejected ? tagInput : '');
  }

  function removeTag(removedTag) {
    tagsField.onChange(tags.filter((tag) => tag !== removedTag));
    // Validates the typed text again, since it may fit now.
    inputField.onChange(inputField.value);
  }

  return (
    <View>
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            icon="close"
            onPress={() => removeTag(tag)}
          />
        ))}
        <View style={styles.inputRow}>
          <Icon name="pricetag-outline" size={15} color="textSecondary" />
          <AppTextInput
            label="Add a tag"
            placeholder="Add a tag"
            value={inputField.value}
            autoCapitalize="none"
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={(text) =>
              TAG_END_PATTERN.test(text) ? confirmInput(text) : inputField.onChange(text)
            }
            onSubmitEditing={() => confirmInput(inputField.value)}
            onFocus={() => setIsSuggesting(true)}
            onBlur={onBlur}
            style={styles.input}
          />
        </View>
      </ChipGroup>
      {fieldState.error && <AlertText preset="caption">{fieldState.error.message}</AlertText>}
      {suggestions.length > 0 && (
        <ChipGroup isScrollable>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Add tag ${tag}`}
              icon="add"
              onPress={() => confirmInput(tag)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 110, gap: 6 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: 16 },
});
