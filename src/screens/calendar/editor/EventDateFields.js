import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../../components/DateTimeField.js';
import { IconButton } from '../../../components/IconButton.js';
import { SPACING } from '../../../constants/theme.js';

const INITIAL_TIME = '18:00';

export function EventDateFields({ control }) {
  const date = useController({ control, name: 'startDate' });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <View style={styles.row}>
        <DateTimeField
          label="Time"
          mode="time"
          value={time.field.value}
          initialValue={INITIAL_TIME}
          placeholder="All day"
          error={time.fieldState.error?.message}
          onChange={time.field.onChange}
          style={styles.timeField}
        />
        {time.field.value && (
          <IconButton
            label="Remove time"
            icon="close"
            size={20}
            background="surfaceRaised"
            onPress={() => time.field.onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  timeField: { flex: 1 },
  removeButton: { marginBottom: 2 },
});
