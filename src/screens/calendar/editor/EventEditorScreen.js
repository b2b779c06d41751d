import { useState } from 'react';

import { EventForm } from './EventForm.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen } from '../../../components/Screen.js';
import { eventSchema } from '../../../utils/calendar/eventSchema.js';
import { getUserEvent } from '../../../utils/database/userEventRepository.js';
import { useLocalDate } from '../../../utils/hooks/useLocalDate.js';
import { useUserQuery } from '../../../utils/hooks/useQuery.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';

function NewEventEditor({ date }) {
  const { random } = useServices();
  const today = useLocalDate();
  // One id for the life of the form, so that saving twice cannot create two events.
  const [event] = useState(() => ({
    ...eventSchema.getDefault(),
    id: random.createId(),
    title: '',
    startDate: date ?? today,
  }));
  return <EventForm isNew event={event} />;
}

function StoredEventEditor({ eventId }) {
  const query = useUserQuery(getUserEvent, eventId);
  // The form keeps the first result, so that it stays on screen while it closes after a deletion.
  const [event, setEvent] = useState(null);
  if (query.data && !event) {
    setEvent(query.data);
  }
  return event ? (
    <EventForm event={event} />
  ) : (
    <Screen title="Edit event">
      <QueryFallback query={query} subject="This event" />
    </Screen>
  );
}

export function EventEditorScreen({ route }) {
  const { eventId, date } = route.params ?? {};
  return eventId ? <StoredEventEditor eventId={eventId} /> : <NewEventEditor date={date} />;
}
