import { AppText } from '../../../components/AppText.js';
import { HemisphereControl } from '../../../components/HemisphereControl.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { TraditionSwitches } from '../../../components/TraditionSwitches.js';
import { FIRST_WEEKDAY_CHOICES, WEEKDAY_NAMES } from '../../../constants/calendar.js';
import { useSetting, useUpdateSettings } from '../../../utils/hooks/useSetting.js';
import { StackedCard } from '../StackedCard.js';
import { MutedObservances } from './MutedObservances.js';
import { PermissionCard } from './PermissionCard.js';
import { ReminderHourCard } from './ReminderHourCard.js';

const WEEKDAY_OPTIONS = FIRST_WEEKDAY_CHOICES.map((value) => ({
  value,
  label: WEEKDAY_NAMES[value],
}));

export function CalendarSettingsScreen() {
  const firstDayOfWeek = useSetting('firstDayOfWeek');
  const updateSettings = useUpdateSettings();
  return (
    <Screen title="Calendar settings">
      <ScreenScrollView>
        <SectionHeading>Reminders</SectionHeading>
        <PermissionCard />
        <ReminderHourCard />
        <SectionHeading>Traditions</SectionHeading>
        <StackedCard>
          <TraditionSwitches />
        </StackedCard>
        <SectionHeading>Where you live</SectionHeading>
        <StackedCard>
          <AppText preset="label">Hemisphere</AppText>
          <HemisphereControl />
          <AppText preset="caption" color="textSecondary">
            In the south, the solstices, equinoxes, quarter days and moon feasts move by half a
            year. Month names and other dates stay as they are.
          </AppText>
        </StackedCard>
        <StackedCard>
          <AppText preset="label">First day of the week</AppText>
          <SegmentedControl
            label="First day of the week"
            options={WEEKDAY_OPTIONS}
            value={firstDayOfWeek}
            onChange={(value) => updateSettings({ firstDayOfWeek: value })}
          />
        </StackedCard>
        <MutedObservances />
      </ScreenScrollView>
    </Screen>
  );
}
