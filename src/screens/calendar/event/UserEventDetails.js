import { AppText } from '../../../components/AppText.js';
import { FactTable } from '../../../components/FactTable.js';
import { OLD_NORSE_WEEKDAYS } from '../../../constants/weekdays.js';
import { formatTraditionalDate } from '../../../utils/calendar/describeOccurrence.js';
import { getMoonPhase } from '../../../utils/calendar/getMoonPhase.js';
import { getYear } from '../../../utils/calendar/gregorianDates.js';
import { formatLocalDate, getWeekdayIndex } from '../../../utils/calendar/localDate.js';
import { useCalendarDay } from '../../../utils/hooks/useCalendarDay.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { joinDetails } from '../../../utils/text/joinDetails.js';

export function UserEventDetails({ occurrence: { event, startDate } }) {
  const readingStyle = useReadingStyle();
  const { data: day } = useCalendarDay(startDate);
  const facts = [
    {
      label: 'Day',
      value: joinDetails([
        formatLocalDate(startDate, 'dddd'),
        OLD_NORSE_WEEKDAYS[getWeekdayIndex(startDate)].name,
      ]),
    },
    { label: 'Old date', value: day && formatTraditionalDate(day.traditionalDate) },
    { label: 'Moon', value: getMoonPhase(startDate).name },
    {
      label: 'Repeats',
      value: event.repeatsYearly && `Every year from ${getYear(event.startDate)}`,
    },
  ];
  return (
    <>
      {event.description ? (
        <AppText selectable preset="reading" style={readingStyle}>
          {event.description}
        </AppText>
      ) : null}
      <FactTable facts={facts} />
    </>
  );
}
