import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../fakes/notifications.js';
import { openCalendar } from '../support/calendarActions.js';
import { pressButton, pressControl } from '../support/renderApp.js';

test('check 9: with permission denied, the reminder stays off and points to the system settings', async () => {
  const { notifications } = await openCalendar({
    notifications: createFakeNotifications({ answer: 'denied' }),
  });
  await pressButton(/^Bóndadagur and Þorrablót, In 11 days/);

  await pressControl('switch', 'Remind me');

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off — enable in system settings')).toBeOnTheScreen();
  expect(notifications.scheduled).toEqual([]);

  await pressButton('Open system settings');

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});
