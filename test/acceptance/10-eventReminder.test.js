import { createFakeClock } from '../fakes/clock.js';
import { draftEvent, openCalendar } from '../support/calendarActions.js';
import { pressButton } from '../support/renderApp.js';

test('check 10: an event two minutes ahead with a reminder at offset 0 schedules a notification for that minute', async () => {
  const { notifications } = await openCalendar({ clock: createFakeClock('2027-01-11T09:41') });
  await draftEvent({ title: 'Light the candle', time: '09:43', hasReminder: true });

  await pressButton('Save');

  expect(notifications.scheduled).toMatchObject([
    { title: 'Light the candle', triggerTime: Date.parse('2027-01-11T09:43') },
  ]);
});
