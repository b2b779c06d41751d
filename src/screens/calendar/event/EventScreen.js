import { EventHeading } from './EventHeading.js';
import { EventReminderCard } from './EventReminderCard.js';
import { ObservanceDetails } from './ObservanceDetails.js';
import { UserEventDetails } from './UserEventDetails.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SpeechButton } from '../../../components/SpeechButton.js';
import { ROUTES } from '../../../constants/routes.js';
import { isUserEvent } from '../../../utils/calendar/occurrences.js';
import { loadEvent } from '../../../utils/database/calendarRepository.js';
import { useHeaderTitle } from '../../../utils/hooks/useHeaderTitle.js';
import { useLocalDate } from '../../../utils/hooks/useLocalDate.js';
import { useOpenNoteEditor } from '../../../utils/hooks/useOpenNoteEditor.js';
import { useRuntimeQuery } from '../../../utils/hooks/useQuery.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';

export function EventScreen({ navigation, route }) {
  const openNoteEditor = useOpenNoteEditor();
  const { eventId, date } = route.params;
  const today = useLocalDate();
  const hemisphere = useSetting('hemisphere');
  const query = useRuntimeQuery(loadEvent, { eventId, date, today, hemisphere });
  const { headerTitle, scrollProps } = useHeaderTitle(query.latestData?.event.title);

  if (!query.latestData) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This event" />
      </Screen>
    );
  }

  const { event, occurrence, laterOccurrences, occurrencesFromToday } = query.latestData;
  const Details = isUserEvent(event) ? UserEventDetails : ObservanceDetails;
  const origin = { targetType: 'event', targetId: event.id, label: event.title };
  const action = isUserEvent(event) ? (
    <IconButton
      label="Edit event"
      icon="pencil"
      onPress={() => navigation.push(ROUTES.eventEditor, { eventId })}
    />
  ) : (
    <SpeechButton texts={[event.title, event.description, event.suggestion]} />
  );

  return (
    <Screen title={headerTitle} actions={action} backdrop={<Glow color={event.tradition} />}>
      <ScreenScrollView {...scrollProps}>
        <EventHeading occurrence={occurrence} today={today} />
        <EventReminderCard event={event} occurrences={occurrencesFromToday} />
        <Details occurrence={occurrence} laterOccurrences={laterOccurrences} />
        <Button
          label="Write a note"
          icon="create-outline"
          variant="secondary"
          onPress={() => openNoteEditor(origin)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
