import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { USER_TRADITION } from '../../../constants/calendar.js';
import { ROUTES, TABS } from '../../../constants/routes.js';
import { getLocalDate } from '../../../utils/calendar/localDate.js';
import { listNextOccurrences } from '../../../utils/calendar/nextOccurrences.js';
import { deleteUserEvent, saveUserEvent } from '../../../utils/database/userEventRepository.js';
import { useActionRunner } from '../../../utils/hooks/useActionRunner.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';
import { useToast } from '../../../utils/hooks/useToast.js';

/** saveEvent(values) and deleteEvent() set isFinishedRef and close the editor if they succeed. */
export function useEventActions(eventId, isNew) {
  const navigation = useNavigation();
  const { userDatabase, services } = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();
  const isFinishedRef = useRef(false);

  function finishEditing(message, closeEditor) {
    if (!isFinishedRef.current) {
      isFinishedRef.current = true;
      showToast(message);
      closeEditor();
    }
  }

  function showInCalendar(values) {
    const today = getLocalDate(services.clock.getCurrentTime());
    const [{ startDate: date }] = listNextOccurrences(
      { ...values, tradition: USER_TRADITION },
      today,
    );
    navigation.popTo(ROUTES.tabs, { screen: TABS.calendar, params: { date } });
  }

  return {
    isFinishedRef,
    saveEvent: (values) =>
      runAction(async () => {
        await saveUserEvent(
          userDatabase,
          { ...values, id: eventId },
          services.clock.getCurrentTime(),
        );
        finishEditing('Event saved', () => (isNew ? showInCalendar(values) : navigation.goBack()));
      }, 'The event could not be saved. Please try again.'),
    deleteEvent: () =>
      runAction(async () => {
        await deleteUserEvent(userDatabase, eventId);
        // The screen under the editor shows the deleted event.
        finishEditing('Event deleted', () => navigation.pop(2));
      }, 'The event could not be deleted. Please try again.'),
  };
}
