import { useCallback, useRef } from 'react';

import { SelectedDay } from './day/SelectedDay.js';
import { UpcomingList } from './day/UpcomingList.js';
import { MonthCard } from './month/MonthCard.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { TRADITION_LABELS } from '../../constants/lore.js';
import { ROUTES } from '../../constants/routes.js';
import { CALENDAR_SYSTEMS } from '../../constants/settings.js';
import {
  getFirstDateOfMonth,
  getMonth,
  isWithinCalendar,
} from '../../utils/calendar/gregorianDates.js';
import { loadCalendarMonth } from '../../utils/database/calendarRepository.js';
import { useCalendarDay } from '../../utils/hooks/useCalendarDay.js';
import { useCalendarSettings } from '../../utils/hooks/useCalendarSettings.js';
import { useLocalDate } from '../../utils/hooks/useLocalDate.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';
import { useUpdateSettings } from '../../utils/hooks/useSetting.js';

const SYSTEM_OPTIONS = CALENDAR_SYSTEMS.map((value) => ({ value, label: TRADITION_LABELS[value] }));

/** The selected day is route.params.date, so that the editor can show a new event. Without it, it follows today. */
export function CalendarScreen({ navigation, route }) {
  const today = useLocalDate();
  const selectedDate = route.params?.date ?? today;
  const settings = useCalendarSettings();
  const updateSettings = useUpdateSettings();
  const scrollViewRef = useRef(null);
  const monthQuery = useRuntimeQuery(loadCalendarMonth, getMonth(selectedDate), settings);
  const dayQuery = useCalendarDay(selectedDate);
  const pendingQuery = [monthQuery, dayQuery].find((query) => !query.latestData);

  const selectDate = useCallback((date) => navigation.setParams({ date }), [navigation]);

  function selectMonth(month) {
    if (isWithinCalendar(month)) {
      selectDate(month === getMonth(today) ? undefined : getFirstDateOfMonth(month));
    }
  }

  function showToday() {
    selectDate(undefined);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function reloadQueries() {
    monthQuery.reload();
    dayQuery.reload();
  }

  const actions = (
    <>
      <IconButton label="Go to today" icon="today-outline" onPress={showToday} />
      <IconButton
        label="Calendar settings"
        icon="options-outline"
        onPress={() => navigation.navigate(ROUTES.calendarSettings)}
      />
      <IconButton
        label="New event"
        icon="add"
        size={28}
        onPress={() => navigation.navigate(ROUTES.eventEditor, { date: selectedDate })}
      />
    </>
  );

  return (
    <Screen isTab title="Calendar" actions={actions}>
      {pendingQuery ? (
        <QueryFallback query={{ ...pendingQuery, reload: reloadQueries }} subject="The calendar" />
      ) : (
        <ScreenScrollView hasBottomBar ref={scrollViewRef}>
          <SegmentedControl
            label="Month names"
            options={SYSTEM_OPTIONS}
            value={settings.calendarSystem}
            onChange={(calendarSystem) => updateSettings({ calendarSystem })}
          />
          <MonthCard
            calendarMonth={monthQuery.latestData}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={selectDate}
            onSelectMonth={selectMonth}
          />
          <SelectedDay day={dayQuery.latestData} />
          <UpcomingList today={today} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
