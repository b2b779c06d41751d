import { createReminderScheduler } from '../../../src/utils/calendar/createReminderScheduler.js';
import { createFakeNotifications } from '../../fakes/notifications.js';

function createScheduler(initialIds) {
  const notifications = createFakeNotifications();
  const inputs = { ids: initialIds };
  const buildPlan = jest.fn(async ({ ids }) => ids.map((id) => ({ id })));
  const reschedule = createReminderScheduler({
    notifications,
    loadInputs: async () => ({ ...inputs }),
    buildPlan,
  });
  const listScheduledIds = () => notifications.scheduled.map(({ id }) => id);
  return { notifications, inputs, buildPlan, reschedule, listScheduledIds };
}

afterEach(() => jest.restoreAllMocks());

test('leaves no duplicates when a second edit arrives during a run', async () => {
  const { notifications, inputs, reschedule, listScheduledIds } = createScheduler(['a', 'b']);
  let secondRun;
  notifications.schedule.mockImplementationOnce(async (reminder) => {
    inputs.ids = ['a', 'b', 'c'];
    secondRun = reschedule();
    await new Promise((resolve) => setTimeout(resolve));
    notifications.scheduled.push(reminder);
  });

  await reschedule();
  await secondRun;

  expect(listScheduledIds()).toEqual(['a', 'b', 'c']);
});

test('serves simultaneous requests with one run', async () => {
  const { buildPlan, reschedule } = createScheduler(['a']);

  await Promise.all([reschedule({ isForced: true }), reschedule({ isForced: true })]);

  expect(buildPlan).toHaveBeenCalledTimes(1);
});

test('does no work when the inputs are unchanged, unless forced', async () => {
  const { buildPlan, reschedule } = createScheduler(['a']);
  await reschedule();

  await reschedule();
  expect(buildPlan).toHaveBeenCalledTimes(1);

  await Promise.all([reschedule(), reschedule({ isForced: true })]);
  expect(buildPlan).toHaveBeenCalledTimes(2);
});

test('logs a failed reminder, schedules the others and retries on the next call', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { notifications, reschedule, listScheduledIds } = createScheduler(['a', 'b']);
  notifications.schedule.mockRejectedValueOnce(new Error('alarm limit reached'));

  await reschedule();
  expect(warn).toHaveBeenCalledWith(
    'notifications.schedule failed for reminder a',
    expect.any(Error),
  );
  expect(listScheduledIds()).toEqual(['b']);

  await reschedule();
  expect(listScheduledIds()).toEqual(['a', 'b']);
});

test('keeps the pending reminders when the plan cannot be built', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { buildPlan, reschedule, listScheduledIds } = createScheduler(['a']);
  await reschedule();
  buildPlan.mockRejectedValueOnce(new Error('database is locked'));

  await reschedule({ isForced: true });

  expect(listScheduledIds()).toEqual(['a']);
});
