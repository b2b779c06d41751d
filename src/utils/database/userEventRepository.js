import { buildUpdatedAtSql } from './buildUpdatedAtSql.js';
import { USER_TRADITION } from '../../constants/calendar.js';
import { EMBLEMS } from '../../constants/emblems.js';

const SUMMARY_COLUMNS =
  'id, title, start_date, time, repeats_yearly, is_reminder_on, reminder_offset_days';

function convertRow(row) {
  return {
    id: row.id,
    tradition: USER_TRADITION,
    emblem: EMBLEMS.userEvent,
    title: row.title,
    description: row.description,
    startDate: row.start_date,
    time: row.time,
    repeatsYearly: Boolean(row.repeats_yearly),
    isReminderOn: Boolean(row.is_reminder_on),
    reminderOffsetDays: row.reminder_offset_days,
  };
}

/** Lists the events that can occur in the range, without their descriptions. */
export async function listUserEvents(userDatabase, { firstDate, lastDate }) {
  const rows = await userDatabase.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM user_event
     WHERE start_date <= ? AND (repeats_yearly OR start_date >= ?) ORDER BY rowid`,
    [lastDate, firstDate],
  );
  return rows.map(convertRow);
}

export async function listRemindedUserEvents(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM user_event WHERE is_reminder_on ORDER BY rowid`,
  );
  return rows.map(convertRow);
}

export async function getUserEvent(userDatabase, eventId) {
  const row = await userDatabase.getFirstAsync('SELECT * FROM user_event WHERE id = ?', [eventId]);
  return row ? convertRow(row) : null;
}

/** event is an id with the fields of eventSchema. */
export function saveUserEvent(userDatabase, event, currentTime) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      `INSERT INTO user_event (${SUMMARY_COLUMNS}, description, created_at, updated_at)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?9)
       ON CONFLICT (id) DO UPDATE SET title = ?2, start_date = ?3, time = ?4, repeats_yearly = ?5,
         is_reminder_on = ?6, reminder_offset_days = ?7, description = ?8, updated_at = ${buildUpdatedAtSql('?9')}`,
      [
        event.id,
        event.title,
        event.startDate,
        event.time,
        Number(event.repeatsYearly),
        Number(event.isReminderOn),
        event.reminderOffsetDays,
        event.description,
        currentTime.toISOString(),
      ],
    ),
  );
}

/** changes holds isReminderOn, reminderOffsetDays or both. */
export function updateUserEventReminder(userDatabase, eventId, changes, currentTime) {
  const { isReminderOn = null, reminderOffsetDays = null } = changes;
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      `UPDATE user_event SET is_reminder_on = coalesce(?, is_reminder_on),
         reminder_offset_days = coalesce(?, reminder_offset_days),
         updated_at = ${buildUpdatedAtSql('?')} WHERE id = ?`,
      [
        isReminderOn === null ? null : Number(isReminderOn),
        reminderOffsetDays,
        currentTime.toISOString(),
        eventId,
      ],
    ),
  );
}

export function deleteUserEvent(userDatabase, eventId) {
  return userDatabase.write((transaction) =>
    transaction.runAsync('DELETE FROM user_event WHERE id = ?', [eventId]),
  );
}
