import { screen, within } from '@testing-library/react-native';

import { buildUserEvent } from './calendarData.js';
import { openEmptyUserDatabase } from './databases.js';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
} from './renderApp.js';
import { saveUserEvent } from '../../src/utils/database/userEventRepository.js';
import { createFakeDatabases } from '../fakes/databases.js';

export async function openCalendar(options) {
  const services = await renderApp(options);
  await openTab('Calendar');
  return services;
}

/** The databases service of an install that already holds these user events. */
export async function createDatabasesWithEvents(...eventFields) {
  const databases = createFakeDatabases();
  const userDatabase = await openEmptyUserDatabase(databases.userConnection);
  for (const fields of eventFields) {
    await saveUserEvent(userDatabase, buildUserEvent(fields), new Date(0));
  }
  return databases;
}

/** dateText is like "22 January 2027". */
export function selectDay(dateText) {
  return pressButton(new RegExp(`^${dateText},`));
}

export function getSelectedDay() {
  return within(screen.getByTestId('selected-day'));
}

/** Opens the editor from the calendar and fills it in, without saving. */
export async function draftEvent({ title, date, time, hasReminder }) {
  await pressButton('New event');
  await fillField('Title', title);
  if (date) {
    await pickDateTime(/^Date,/, date);
  }
  if (time) {
    await pickDateTime(/^Time,/, time);
  }
  if (hasReminder) {
    await pressControl('switch', 'Remind me');
  }
}
