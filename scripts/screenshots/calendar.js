import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

async function captureMonths(page, captureState) {
  await waitForText(page, 'Next observance');
  await captureState('month');
  await pressButton(page, /^22 January 2027/);
  await captureState('day');
  await scrollPage(page, 620);
  await captureState('upcoming');
  await pressButton(page, /^About Mörsugr/);
  await captureState('month-names');
  await pressButton(page, 'Close');
  await pressButton(page, /choose a month$/);
  await captureState('month-picker');
  await pressControl(page, 'radio', 'December 2027');
  await pressControl(page, 'radio', 'Anglo-Saxon');
  await pressButton(page, /^22 December 2027/);
  await captureState('shared-feast');
  await pressControl(page, 'radio', 'Norse');
  await pressButton(page, 'Go to today');
}

async function captureEvents(page, captureState) {
  await pressButton(page, /^22 January 2027/);
  await pressButton(page, /^Bóndadagur and Þorrablót, Norse/);
  await captureState('observance');
  await scrollPage(page, 850);
  await captureState('observance-middle');
  await scrollPage(page, 4000);
  await captureState('observance-end');
  await pressButton(page, 'Back');
  await pressButton(page, /^Midwinter supper, Your event/);
  await captureState('user-event');
  await pressButton(page, 'Edit event');
  await pressControl(page, 'switch', 'Remind me');
  await captureState('editor');
  await pressButton(page, 'Delete event');
  await captureState('editor-delete');
}

export const scenes = [
  {
    parameters: { sample: 'calendar', scenario: 'notificationsGranted' },
    async run(page, captureState) {
      await openTab(page, 'Calendar');
      await captureMonths(page, captureState);
      await pressButton(page, 'Calendar settings');
      await captureState('settings');
      await scrollPage(page, 2000);
      await captureState('settings-end');
      await pressButton(page, /^Reminder time/);
      await captureState('settings-hour');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');
      await captureEvents(page, captureState);
    },
  },
  {
    parameters: { scenario: 'notificationsDenied', tappedEvent: 'yule', now: '2029-07-25T09:41' },
    settings: { enabledTraditions: ['norse'] },
    async run(page, captureState) {
      await waitForText(page, 'Notifications are off');
      await captureState('notifications-denied');
      await pressButton(page, 'Back');
      await openTab(page, 'Calendar');
      await captureState('leap-week');
      await pressButton(page, 'New event');
      await pressButton(page, 'Save');
      await captureState('editor-error');
      await fillField(page, 'Title', 'Harvest blót');
      await pressButton(page, 'Back');
      await captureState('editor-discard');
    },
  },
  {
    parameters: { tappedEvent: 'deleted-event' },
    settings: { enabledTraditions: [], calendarSystem: 'celtic', firstDayOfWeek: 0 },
    async run(page, captureState) {
      await waitForText(page, 'No longer available');
      await captureState('event-removed');
      await pressButton(page, 'Back');
      await openTab(page, 'Calendar');
      await scrollPage(page, 2000);
      await captureState('no-events');
    },
  },
];
