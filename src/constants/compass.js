import { ELDER_FUTHARK } from './elderFuthark.js';

export const SECTOR_COUNT = ELDER_FUTHARK.length;
export const SECTOR_ANGLE = 360 / SECTOR_COUNT;

// A spin's strength, from 0 to 1, selects a value in each range.
export const SPIN_DURATION_RANGE_MS = [2000, 4000];
export const SPIN_TURN_RANGE = [2, 6];
export const TAP_SPIN = { direction: 1, strength: 0.5 };
// In dp per second.
export const FULL_STRENGTH_SWIPE_SPEED = 3000;
// The needle rests on each rune of a cast before it moves on to the next.
export const CAST_PAUSE_MS = 600;

export const CAST_POSITIONS = ['Past', 'Present', 'What may come'];

export const COMPASS_MODES = [
  {
    value: 1,
    label: 'One rune',
    startLabel: 'Spin',
    repeatLabel: 'Spin again',
    prompt: 'Hold a question in mind',
  },
  {
    value: CAST_POSITIONS.length,
    label: 'Three runes',
    startLabel: 'Cast',
    repeatLabel: 'Cast again',
    prompt: 'Think of something that is changing',
  },
];

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

// The Earth's field is between about 22 and 67 µT at the surface.
export const PLAUSIBLE_FIELD_RANGE_MICROTESLA = [20, 70];
// The heading is that of the phone's top edge, which has none when it points straight up or down.
export const MAX_PITCH_DEGREES = 70;
// A sensor status must hold for this many samples in a row, so that its notice does not flicker.
export const STATUS_CHANGE_SAMPLE_COUNT = 5;
