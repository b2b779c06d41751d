import { AppText } from '../../../components/AppText.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { FIRST_WEEKDAY_CHOICES, WEEKDAY_NAMES } from '../../../constants/calendar.js';
import { HEMISPHERE_LABELS } from '../../../constants/settings.js';
import { useSetting, useUpdateSettings } from '../../../utils/hooks/useSetting.js';
import { StackedCard } from '../StackedCard.js';
import { MutedObservances } from './MutedObservances.js';
import { PermissionCard } from './PermissionCard.js';
import { ReminderHourCard } from './ReminderHourCard.js';
import { TraditionSwitches } from './TraditionSwitches.js';

const HEMISPHERE_OPTIONS = Object.entries(HEMISPHERE_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const WEEKDAY_OPTIONS = FIRST_WEEKDAY_CHOICES.map((value) => ({
  value,
  label: WEEKDAY_NAMES[value],
}));

function SettingChoice({ name, label, options }) {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  return (
    <>
      <AppText preset="label">{label}</AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(newValue) => updateSettings({ [name]: newValue })}
      />
    </>
  );
}

export function CalendarSettingsScreen() {
  return (
    <Screen title="Calendar settings">
      <ScreenScrollView>
        <SectionHeading>Reminders</SectionHeading>
        <PermissionCard />
        <ReminderHourCard />
        <SectionHeading>Traditions</SectionHeading>
        <TraditionSwitches />
        <SectionHeading>Where you live</SectionHeading>
        <StackedCard>
          <SettingChoice name="hemisphere" label="Hemisphere" options={HEMISPHERE_OPTIONS} />
          <AppText preset="caption" color="textSecondary">
            In the south, the solstices, equinoxes, quarter days and moon feasts move by half a
            year. Month names and other dates stay as they are.
          </AppText>
        </StackedCard>
        <StackedCard>
          <SettingChoice
            name="firstDayOfWeek"
            label="First day of the week"
            options={WEEKDAY_OPTIONS}
          />
        </StackedCard>
        <MutedObservances />
      </ScreenScrollView>
    </Screen>
  );
}
