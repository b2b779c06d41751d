import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { TextField } from '../../../components/TextField.js';
import { SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';
import { pickName } from '../../../utils/names/nameEntries.js';
import { ICON_ACTION_STYLE } from '../ActionRow.js';

/** roleName is the form field whose value decides between men's and women's names. */
export function NameField({ form, name, roleName, label, placeholder, nameEntries }) {
  const { random } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });

  function suggestName() {
    const values = form.getValues();
    field.onChange(
      pickName(nameEntries, {
        role: values[roleName],
        excludedNames: [values.givenName, values.parentName],
        randomNumber: random.getRandomNumber(),
      }),
    );
  }

  return (
    <View style={styles.row}>
      <TextField
        label={label}
        placeholder={placeholder}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={styles.field}
      />
      <View style={styles.suggestion}>
        {/* A blank line as tall as the field's label keeps the button level with the input. */}
        <AppText aria-hidden preset="label">
          {'\u00a0'}
        </AppText>
        <IconButton
          label={`Suggest a ${label.toLowerCase()}`}
          icon="dice-outline"
          color="accent"
          background="surfaceRaised"
          isDisabled={nameEntries.length === 0}
          onPress={suggestName}
          style={ICON_ACTION_STYLE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  field: { flex: 1 },
  suggestion: { gap: 6 },
});
