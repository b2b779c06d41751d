import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { ReminderCoordinator } from '../../../src/screens/calendar/ReminderCoordinator.js';
import { createRuntime } from '../../../src/utils/createRuntime.js';
import { saveUserEvent } from '../../../src/utils/database/userEventRepository.js';
import { RuntimeContext } from '../../../src/utils/hooks/useRuntime.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { createFakeNotifications } from '../../fakes/notifications.js';
import { createDatabasesWithEvents, openCalendar } from '../../support/calendarActions.js';
import { buildUserEvent } from '../../support/calendarData.js';
import {
  changeAppState,
  flushEffects,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp.js';

const OFF_MESSAGE = 'Notifications are off — enable in system settings';

async function openCalendarWithReminder({ permission = 'granted', ...eventFields } = {}) {
  return openCalendar({
    databases: await createDatabasesWithEvents({ isReminderOn: true, ...eventFields }),
    notifications: createFakeNotifications({ permission }),
  });
}

function listTriggerTimes(notifications) {
  return notifications.scheduled.map(({ triggerTime }) => new Date(triggerTime));
}

test('asks for permission at the first toggle, not at launch', async () => {
  const { notifications } = await openCalendar();
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressControl('switch', 'Remind me of Dydd Santes Dwynwen');

  expect(screen.getByRole('switch', { name: 'Remind me of Dydd Santes Dwynwen' })).toBeChecked();
  expect(listTriggerTimes(notifications)).toEqual([new Date('2027-01-25T09:00')]);
});

test('keeps the reminder switch off and shows a message when permission is denied', async () => {
  await openCalendar({ notifications: createFakeNotifications({ permission: 'denied' }) });

  await pressControl('switch', 'Remind me of Dydd Santes Dwynwen');

  expect(
    screen.getByRole('switch', { name: 'Remind me of Dydd Santes Dwynwen' }),
  ).not.toBeChecked();
  expect(screen.getByText(OFF_MESSAGE)).toBeOnTheScreen();
});

test('reschedules when the offset changes', async () => {
  const { notifications } = await openCalendarWithReminder();
  await pressButton(/^Supper, In 9 days · 20 Jan/);

  await pressButton('Remind me a day earlier');

  expect(screen.getByText('Next: Tue 19 Jan 2027 at 09:00')).toBeOnTheScreen();
  expect(listTriggerTimes(notifications)).toEqual([new Date('2027-01-19T09:00')]);
});

test('cancels a reminder that is switched off', async () => {
  const { notifications } = await openCalendarWithReminder();
  await pressButton(/^Supper, In 9 days · 20 Jan/);

  await pressControl('switch', 'Remind me');

  expect(notifications.scheduled).toEqual([]);
});

test('reschedules when the reminder hour changes', async () => {
  const { notifications } = await openCalendarWithReminder();

  await pressButton('Calendar settings');
  await pressButton(/^Reminder time/);
  await pressControl('radio', '18:00');

  expect(listTriggerTimes(notifications)).toEqual([new Date('2027-01-20T18:00')]);
});

test('does not reschedule after a change that does not affect them', async () => {
  const { notifications } = await openCalendarWithReminder();
  notifications.cancelUpcoming.mockClear();

  await pressControl('radio', 'Celtic');

  expect(notifications.cancelUpcoming).not.toHaveBeenCalled();
});

test('reschedules on returning to the foreground', async () => {
  const { notifications, clock } = await openCalendarWithReminder({ repeatsYearly: true });

  clock.setCurrentTime('2027-02-01T12:00');
  await changeAppState('active');

  expect(listTriggerTimes(notifications)).toEqual([new Date('2028-01-20T09:00')]);
});

test('detects a revoked permission', async () => {
  const { notifications } = await openCalendarWithReminder();
  await pressButton(/^Supper, In 9 days · 20 Jan/);

  notifications.permission = 'denied';
  await changeAppState('active');

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
  expect(screen.getByText(OFF_MESSAGE)).toBeOnTheScreen();
  expect(notifications.scheduled).toEqual([]);
});

test('restores the reminder when the permission is granted again', async () => {
  const { notifications } = await openCalendarWithReminder({ permission: 'denied' });
  await pressButton(/^Supper, In 9 days · 20 Jan/);

  notifications.permission = 'granted';
  await changeAppState('active');

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  expect(notifications.scheduled).toHaveLength(1);
});

test('schedules stored reminders once notifications are allowed in the settings', async () => {
  const { notifications } = await openCalendarWithReminder({ permission: 'undetermined' });

  await pressButton('Calendar settings');
  await pressButton('Allow notifications');

  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
  expect(notifications.scheduled).toHaveLength(1);
});

test('schedules a reminder that reaches the database from outside the calendar, as in an import', async () => {
  const runtime = await createRuntime(
    createFakeServices({ notifications: createFakeNotifications({ permission: 'granted' }) }),
  );
  render(
    <RuntimeContext value={runtime}>
      <NavigationContainer>
        <ReminderCoordinator />
      </NavigationContainer>
    </RuntimeContext>,
  );
  await flushEffects();

  await saveUserEvent(runtime.userDatabase, buildUserEvent({ isReminderOn: true }), new Date(0));
  await flushEffects();

  expect(runtime.services.notifications.scheduled).toMatchObject([{ title: 'Supper' }]);
});

test('warns when the reminder time has already passed', async () => {
  await openCalendarWithReminder({ startDate: '2027-01-11' });

  await pressButton(/^Supper, Your event/);

  expect(screen.getByText('That time has passed, so no reminder will be sent.')).toBeOnTheScreen();
});

test('opens the event of a tapped notification', async () => {
  const { notifications } = await openCalendarWithReminder();

  act(() => notifications.tapNotification(notifications.scheduled[0]));
  await flushEffects();

  expect(screen.getByRole('heading', { name: 'Supper' })).toBeOnTheScreen();
});

test('opens the event of the notification that launched the app, above Today', async () => {
  await renderApp({
    notifications: createFakeNotifications({
      launchData: { eventId: 'imbolc', date: '2027-02-01' },
    }),
  });
  expect(await screen.findByRole('heading', { name: 'Imbolc' })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('says so when a tapped notification’s event has been deleted', async () => {
  await renderApp({
    notifications: createFakeNotifications({ launchData: { eventId: 'deleted-event' } }),
  });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
