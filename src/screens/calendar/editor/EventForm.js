import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { DeleteButton } from '../../../components/DeleteButton.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { MAX_EVENT_NOTE_LENGTH, MAX_EVENT_TITLE_LENGTH } from '../../../constants/calendar.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme.js';
import { normalizeEventNote, eventSchema } from '../../../utils/calendar/eventSchema.js';
import { StackedCard } from '../StackedCard.js';
import { DiscardGuard } from './DiscardGuard.js';
import { EventDateFields } from './EventDateFields.js';
import { EventReminderFields } from './EventReminderFields.js';
import { EventTextField } from './EventTextField.js';
import { useEventActions } from './useEventActions.js';
import { normalizeSingleLine } from '../../../utils/text/normalizeSingleLine.js';

const RESOLVER = yupResolver(eventSchema);

export function EventForm({ event, isNew = false }) {
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: event,
    resolver: RESOLVER,
    mode: 'onChange',
  });
  const { saveEvent, deleteEvent, isFinishedRef } = useEventActions(event.id, isNew);

  return (
    <Screen
      title={isNew ? 'New event' : 'Edit event'}
      actions={<Button label="Save" style={styles.saveButton} onPress={handleSubmit(saveEvent)} />}
    >
      <ScreenScrollView hasInputs>
        <EventTextField
          control={control}
          name="title"
          label="Title"
          placeholder="A blót, a birthday"
          autoFocus={isNew}
          returnKeyType="done"
          limit={MAX_EVENT_TITLE_LENGTH}
          normalizeText={normalizeSingleLine}
        />
        <EventDateFields control={control} />
        <StackedCard>
          <Controller
            control={control}
            name="repeatsYearly"
            render={({ field }) => (
              <SwitchRow label="Repeat every year" value={field.value} onChange={field.onChange} />
            )}
          />
          <EventReminderFields control={control} setValue={setValue} />
        </StackedCard>
        <EventTextField
          multiline
          control={control}
          name="description"
          label="Note"
          placeholder="What to bring, who is coming"
          inputStyle={styles.noteInput}
          limit={MAX_EVENT_NOTE_LENGTH}
          normalizeText={normalizeEventNote}
        />
        {!isNew && (
          <DeleteButton
            hasLabel
            noun="event"
            message={`“${event.title}” and its reminders will be removed. This cannot be undone.`}
            onDelete={deleteEvent}
          />
        )}
      </ScreenScrollView>
      <DiscardGuard control={control} isFinishedRef={isFinishedRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TOUCH_SIZE, marginRight: SPACING.medium },
  noteInput: { minHeight: 112 },
});
