import { screen } from '@testing-library/react-native';

import {
  createDatabasesWithEvents,
  draftEvent,
  getSelectedDay,
  openCalendar,
} from '../../support/calendarActions.js';
import { fillField, pressButton, pressControl } from '../../support/renderApp.js';

async function openStoredEvent() {
  await openCalendar({
    databases: await createDatabasesWithEvents({ startDate: '2027-01-11', time: '19:00' }),
  });
  await pressButton(/^Supper, Your event/);
  await pressButton('Edit event');
}

afterEach(() => jest.restoreAllMocks());

test('shows a new event on its day after saving', async () => {
  await openCalendar();
  await draftEvent({ title: ' Harvest  blót ', date: '2027-09-04', time: '18:30' });

  await pressButton('Save');

  expect(screen.getByText('September 2027')).toBeOnTheScreen();
  expect(
    getSelectedDay().getByRole('button', { name: 'Harvest blót, Your event · 18:30' }),
  ).toBeOnTheScreen();
});

test('shows the next anniversary of a new yearly event that began long ago', async () => {
  await openCalendar();
  await draftEvent({ title: 'Birthday', date: '1990-07-09' });
  await pressControl('switch', 'Repeat every year');

  await pressButton('Save');

  expect(screen.getByText('July 2027')).toBeOnTheScreen();
  expect(getSelectedDay().getByText('Your event · Every year')).toBeOnTheScreen();
});

test.each([
  ['a blank title', { title: '  ' }, 'Give the event a title.'],
  ['a long title', { title: 'a'.repeat(81) }, 'Shorten the title to 80 characters or fewer.'],
  [
    'a date out of range',
    { title: 'Hastings', date: '1066-10-14' },
    'Choose a date between 1900 and 2100.',
  ],
])('refuses %s with a message and keeps the text', async (_description, draft, expectedMessage) => {
  await openCalendar();
  await draftEvent(draft);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(draft.title);
});

test('shows a failed save and keeps the form', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { databases } = await openCalendar();
  await draftEvent({ title: 'Supper' });
  await databases.userConnection.execAsync('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByText('The event could not be saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Supper');
});

test('shows the changes after an edit', async () => {
  await openStoredEvent();
  await fillField('Note', 'Bring the horn');
  await pressButton('Remove time');

  await pressButton('Save');

  expect(screen.getByText('Bring the horn')).toBeOnTheScreen();
  expect(screen.getByText('11 January 2027')).toBeOnTheScreen();
});

test('re-renders no other control on a keystroke', async () => {
  await openStoredEvent();
  await fillField('Title', 'Suppe');
  const listControlProps = () =>
    [screen.getByLabelText('Note'), ...screen.getAllByRole(/button|switch/)].map(
      ({ props }) => props,
    );
  const earlierProps = listControlProps();

  await fillField('Title', 'Supp');

  expect(listControlProps().filter((props, index) => props !== earlierProps[index])).toHaveLength(
    0,
  );
});

test('asks before discarding changes', async () => {
  await openStoredEvent();
  await fillField('Title', 'Feast');

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Feast');

  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByRole('heading', { name: 'Supper' })).toBeOnTheScreen();
});

test('leaves without asking when nothing has changed', async () => {
  await openStoredEvent();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Supper' })).toBeOnTheScreen();
});

test('keeps an event when its deletion is cancelled', async () => {
  await openStoredEvent();

  await pressButton('Delete event');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Supper' })).toBeOnTheScreen();
});

test('returns to the calendar after deleting an edited event', async () => {
  await openStoredEvent();
  await fillField('Title', 'Feast');

  await pressButton('Delete event');
  await pressButton('Delete');

  expect(getSelectedDay().queryByText('Supper')).toBeNull();
  expect(getSelectedDay().getByText('Next observance')).toBeOnTheScreen();
});
