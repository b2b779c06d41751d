import { createReminderScheduler } from '../../../src/utils/calendar/createReminderScheduler.js';
import { createFakeNotifications } from '../../fakes/notifications.js';
import { silenceWarnings } from '../../support/failures.js';

function createScheduler(initialIds) {
  const notifications = createFakeNotifications();
  const inputs = { ids: initialIds };
  const buildPlan = jest.fn(async ({ ids }) => ids.map((id) => ({ id })));
  const rescheduleReminders = createReminderScheduler({
    notifications,
    loadInputs: async () => ({ ...inputs }),
    buildPlan,
  });
  const listScheduledIds = () => notifications.scheduled.map(({ id }) => id);
  return { notifications, inputs, buildPlan, rescheduleReminders, listScheduledIds };
}

afterEach(() => jest.restoreAllMocks());

test('leaves no duplicates when a second edit arrives during a run', async () => {
  const { notifications, inputs, rescheduleReminders, listScheduledIds } = createScheduler([
    'a',
    'b',
  ]);
  let secondRun;
  notifications.schedule.mockImplementationOnce(async (reminder) => {
    inputs.ids = ['a', 'b', 'c'];
    secondRun = rescheduleReminders();
    await new Promise((resolve) => setTimeout(resolve));
    notifications.scheduled.push(reminder);
  });

  await rescheduleReminders();
  await secondRun;

  expect(listScheduledIds()).toEqual(['a', 'b', 'c']);
});

test('serves simultaneous requests with one run', async () => {
  const { buildPlan, rescheduleReminders } = createScheduler(['a']);

  await Promise.all([
    rescheduleReminders({ isForced: true }),
    rescheduleReminders({ isForced: true }),
  ]);

  expect(buildPlan).toHaveBeenCalledTimes(1);
});

test('does no work when the inputs are unchanged', async () => {
  const { buildPlan, rescheduleReminders } = createScheduler(['a']);
  await rescheduleReminders();

  await rescheduleReminders();

  expect(buildPlan).toHaveBeenCalledTimes(1);
});

test('plans again when any queued request is forced', async () => {
  const { buildPlan, rescheduleReminders } = createScheduler(['a']);
  await rescheduleReminders();

  await Promise.all([rescheduleReminders(), rescheduleReminders({ isForced: true })]);

  expect(buildPlan).toHaveBeenCalledTimes(2);
});

describe('after a reminder fails to schedule', () => {
  silenceWarnings();

  async function runWithFailure() {
    const scheduler = createScheduler(['a', 'b']);
    scheduler.notifications.schedule.mockRejectedValueOnce(new Error('alarm limit reached'));
    await scheduler.rescheduleReminders();
    return scheduler;
  }

  test('logs the failure', async () => {
    await runWithFailure();

    expect(console.warn).toHaveBeenCalledWith(
      'notifications.schedule failed for reminder a',
      expect.any(Error),
    );
  });

  test('schedules the others', async () => {
    expect((await runWithFailure()).listScheduledIds()).toEqual(['b']);
  });

  test('retries on the next call', async () => {
    const { rescheduleReminders, listScheduledIds } = await runWithFailure();

    await rescheduleReminders();

    expect(listScheduledIds()).toEqual(['a', 'b']);
  });
});

test('keeps the pending reminders when the plan cannot be built', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { buildPlan, rescheduleReminders, listScheduledIds } = createScheduler(['a']);
  await rescheduleReminders();
  buildPlan.mockRejectedValueOnce(new Error('database is locked'));

  await rescheduleReminders({ isForced: true });

  expect(listScheduledIds()).toEqual(['a']);
});
