import { loadAstroDates } from './astroRepository.js';
import { getObservancePreferences, listObservances } from './observanceRepository.js';
import { listRemindedUserEvents } from './userEventRepository.js';
import { listRequiredAstroYears } from '../calendar/occurrences.js';
import { getReminderRange, planReminders } from '../calendar/planReminders.js';

/** The user data that a plan depends on. It is read after every write, so it avoids the content and astronomy. */
export async function loadReminderInputs({ userDatabase, settingsStore }) {
  const [userEvents, preferences] = await Promise.all([
    listRemindedUserEvents(userDatabase),
    getObservancePreferences(userDatabase),
  ]);
  const { enabledTraditions, hemisphere, notifyHour } = settingsStore.getState().settings;
  return { userEvents, preferences, settings: { enabledTraditions, hemisphere, notifyHour } };
}

export async function loadReminderPlan(runtime, { userEvents, preferences, settings }) {
  const { clock, notifications } = runtime.services;
  const hasReminders = [...userEvents, ...Object.values(preferences)].some(
    ({ isReminderOn }) => isReminderOn,
  );
  if (!hasReminders || (await notifications.getPermission()) !== 'granted') {
    return [];
  }
  const [observances, astroDates] = await Promise.all([
    listObservances(runtime),
    loadAstroDates(runtime, listRequiredAstroYears(getReminderRange(clock.getCurrentTime()))),
  ]);
  return planReminders(
    { events: [...observances, ...userEvents], astroDates, settings },
    clock.getCurrentTime(),
  );
}
