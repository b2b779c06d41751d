import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { ListCard } from '../../../components/ListCard.js';
import { Sheet } from '../../../components/Sheet.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { formatHour } from '../../../utils/calendar/planReminders.js';
import { useSetting, useUpdateSettings } from '../../../utils/hooks/useSetting.js';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ReminderHourCard() {
  const notifyHour = useSetting('notifyHour');
  const updateSettings = useUpdateSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectHour(hour) {
    updateSettings({ notifyHour: hour });
    setIsChoosing(false);
  }

  return (
    <>
      <ListCard
        leading={<EmblemBadge name={EMBLEMS.reminder} />}
        title={`Reminder time · ${formatHour(notifyHour)}`}
        subtitle="For events without a time of their own"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Reminder time" onClose={() => setIsChoosing(false)}>
          <ChipGroup>
            {HOURS.map((hour) => (
              <View key={hour} style={styles.hour}>
                <Chip
                  label={formatHour(hour)}
                  isSelected={hour === notifyHour}
                  onPress={() => selectHour(hour)}
                />
              </View>
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hour: { minWidth: 72, flexGrow: 1 } });
