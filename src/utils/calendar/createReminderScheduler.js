/**
 * Makes the system's pending notifications match a plan, one run at a time. loadInputs() resolves to a
 * JSON value, and buildPlan(inputs) to the reminders for it. Returns rescheduleReminders({ isForced }), which
 * never rejects. Unless isForced, a run stops early if the inputs are those last applied in full.
 */
export function createReminderScheduler({ notifications, loadInputs, buildPlan }) {
  let appliedInputsJson = null;
  let lastRun = Promise.resolve();
  let queuedRequest = null;

  async function scheduleReminders(reminders) {
    let isComplete = true;
    for (const reminder of reminders) {
      try {
        await notifications.schedule(reminder);
      } catch (error) {
        console.warn(`notifications.schedule failed for reminder ${reminder.id}`, error);
        isComplete = false;
      }
    }
    return isComplete;
  }

  async function applyPlan({ isForced }) {
    const inputs = await loadInputs();
    const inputsJson = JSON.stringify(inputs);
    if (!isForced && inputsJson === appliedInputsJson) {
      return;
    }
    appliedInputsJson = null;
    const reminders = await buildPlan(inputs);
    await notifications.cancelUpcoming();
    if (await scheduleReminders(reminders)) {
      appliedInputsJson = inputsJson;
    }
  }

  return function rescheduleReminders({ isForced = false } = {}) {
    // A run that has not started will read the latest inputs, so further requests can share it.
    if (queuedRequest) {
      queuedRequest.isForced ||= isForced;
      return lastRun;
    }
    const request = { isForced };
    queuedRequest = request;
    lastRun = lastRun
      .then(() => {
        queuedRequest = null;
        return applyPlan(request);
      })
      .catch((error) =>
        console.warn(
          `applyPlan failed with isForced ${request.isForced}; the next call retries it`,
          error,
        ),
      );
    return lastRun;
  };
}
