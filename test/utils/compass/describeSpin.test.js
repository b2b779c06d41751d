import { buildNoteOrigin, buildReadings } from '../../../src/utils/compass/describeSpin.js';

const RUNES = [
  { id: 'elder-fehu', reading: 'Count.', reversedReading: 'Notice.' },
  { id: 'elder-uruz', reading: 'Lift.', reversedReading: 'Rest.' },
  { id: 'elder-isa', reading: 'Wait.', reversedReading: null },
];

test('a note about a cast quotes each reading under its position', () => {
  const runes = RUNES.map(({ id }, index) => ({ runeId: id, isReversed: index === 1 }));

  expect(buildNoteOrigin({ id: 'spin-1', runes }, RUNES)).toEqual({
    targetType: 'compassSpin',
    targetId: 'spin-1',
    label: 'Rune Compass: Fehu · Uruz reversed · Isa',
    quote: 'Past: Fehu. Count.\n\nPresent: Uruz reversed. Rest.\n\nWhat may come: Isa. Wait.',
  });
});

test('a symmetrical rune that is stored as reversed has its upright reading', () => {
  const [reading] = buildReadings([{ runeId: 'elder-isa', isReversed: true }], RUNES);

  expect(reading.text).toBe('Wait.');
});
