import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { ROUTES, TABS } from '../../../constants/routes.js';
import { deleteUserEvent, saveUserEvent } from '../../../utils/database/userEventRepository.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';
import { useActionRunner, useToast } from '../../../utils/hooks/useToast.js';

/** saveEvent(values) and deleteEvent() close the editor if they succeed, and then set isFinishedRef. */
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

  function showInCalendar(date) {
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
        finishEditing('Event saved', () =>
          isNew ? showInCalendar(values.startDate) : navigation.goBack(),
        );
      }, 'The event could not be saved. Please try again.'),
    deleteEvent: () =>
      runAction(async () => {
        await deleteUserEvent(userDatabase, eventId);
        // The screen under the editor shows the deleted event.
        finishEditing('Event deleted', () => navigation.pop(2));
      }, 'The event could not be deleted. Please try again.'),
  };
}
