import { eventSchema } from '../../../src/utils/calendar/eventSchema.js';

function validateEvent(fields) {
  return eventSchema.validateSync({ title: 'Supper', startDate: '2027-01-20', ...fields });
}

test('normalises spaces, decomposed letters and line ends', () => {
  expect(
    validateEvent({ title: '  Blo\u0301t \n plans ', description: 'Ale\r\nBread\n' }),
  ).toMatchObject({ title: 'Blót plans', description: 'Ale\nBread' });
});

test.each(['o\u0301', '𐌰'])('accepts a title of 80 times %s', (character) => {
  expect(() => validateEvent({ title: character.repeat(80) })).not.toThrow();
});

test.each([
  [{ title: '   ' }, 'Give the event a title.'],
  [{ title: 'a'.repeat(81) }, 'Shorten the title to 80 characters or fewer.'],
  [{ description: 'a'.repeat(2001) }, 'Shorten the note to 2,000 characters or fewer.'],
  [{ startDate: null }, 'Choose a date.'],
  [{ startDate: '2027-02-30' }, 'Choose a date between 1900 and 2100.'],
  [{ startDate: '2027-13-01' }, 'Choose a date between 1900 and 2100.'],
  [{ startDate: '1899-12-31' }, 'Choose a date between 1900 and 2100.'],
  [{ time: '24:00' }, 'Choose a time between 00:00 and 23:59.'],
  [{ reminderOffsetDays: 8 }, 'reminderOffsetDays must be less than or equal to 7'],
])('rejects invalid input %# with its message', (fields, expectedMessage) => {
  expect(() => validateEvent(fields)).toThrow(expectedMessage);
});
