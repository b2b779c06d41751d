import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

async function captureMonths(page, capture) {
  await waitForText(page, 'Next observance');
  await capture('month');
  await pressButton(page, /^22 January 2027/);
  await capture('day');
  await scrollPage(page, 620);
  await capture('upcoming');
  await pressButton(page, /^About Mörsugr/);
  await capture('month-names');
  await pressButton(page, 'Close');
  await pressButton(page, /choose a month$/);
  await capture('month-picker');
  await pressControl(page, 'radio', 'December 2027');
  await pressControl(page, 'radio', 'Anglo-Saxon');
  await pressButton(page, /^22 December 2027/);
  await capture('shared-feast');
  await pressControl(page, 'radio', 'Norse');
  await pressButton(page, 'Go to today');
}

async function captureEvents(page, capture) {
  await pressButton(page, /^22 January 2027/);
  await pressButton(page, /^Bóndadagur and Þorrablót, Norse/);
  await capture('observance');
  await scrollPage(page, 850);
  await capture('observance-middle');
  await scrollPage(page, 4000);
  await capture('observance-end');
  await pressButton(page, 'Back');
  await pressButton(page, /^Midwinter supper, Your event/);
  await capture('user-event');
  await pressButton(page, 'Edit event');
  await pressControl(page, 'switch', 'Remind me');
  await capture('editor');
  await pressButton(page, 'Delete event');
  await capture('editor-delete');
}

export const scenes = [
  {
    parameters: { sample: 'calendar', scenario: 'notificationsGranted' },
    async run(page, capture) {
      await openTab(page, 'Calendar');
      await captureMonths(page, capture);
      await pressButton(page, 'Calendar settings');
      await capture('settings');
      await scrollPage(page, 2000);
      await capture('settings-end');
      await pressButton(page, /^Reminder time/);
      await capture('settings-hour');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');
      await captureEvents(page, capture);
    },
  },
  {
    parameters: { scenario: 'notificationsDenied', tappedEvent: 'yule', now: '2029-07-25T09:41' },
    settings: { enabledTraditions: ['norse'] },
    async run(page, capture) {
      await waitForText(page, 'Notifications are off');
      await capture('notifications-denied');
      await pressButton(page, 'Back');
      await openTab(page, 'Calendar');
      await capture('leap-week');
      await pressButton(page, 'New event');
      await pressButton(page, 'Save');
      await capture('editor-error');
      await fillField(page, 'Title', 'Harvest blót');
      await pressButton(page, 'Back');
      await capture('editor-discard');
    },
  },
  {
    parameters: { tappedEvent: 'deleted-event' },
    settings: { enabledTraditions: [], calendarSystem: 'celtic', firstDayOfWeek: 0 },
    async run(page, capture) {
      await waitForText(page, 'No longer available');
      await capture('event-removed');
      await pressButton(page, 'Back');
      await openTab(page, 'Calendar');
      await scrollPage(page, 2000);
      await capture('no-events');
    },
  },
];
