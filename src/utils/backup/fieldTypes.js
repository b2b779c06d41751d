import { TIME_PATTERN } from '../../constants/calendar.js';
import { isValidLocalDate } from '../calendar/localDate.js';

// A field type has isValid(value) for a backup's value, and encode and decode to and from its column.
// These are plain predicates, because yup takes too long over the fields of 10,000 notes on a phone.

const returnUnchanged = (value) => value;

function defineType(isValid, encode = returnUnchanged, decode = returnUnchanged) {
  return { isValid, encode, decode };
}

function parseColumn(json) {
  try {
    return JSON.parse(json);
  } catch {
    // No type accepts undefined, so the record is reported as invalid.
    return undefined;
  }
}

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the name of the first field of record that its type rejects, or undefined. */
export function findInvalidField(fields, record) {
  return Object.keys(fields).find((name) => !fields[name].isValid(record?.[name]));
}

// SQLite on iOS ends a string at its first NUL.
const removeNul = (text) => text.replace(/\0/g, '');

export function defineTextType({
  minLength = 0,
  maxLength = Infinity,
  getLength = (text) => text.length,
} = {}) {
  return defineType(
    (value) =>
      typeof value === 'string' &&
      removeNul(value).length >= minLength &&
      getLength(value) <= maxLength,
    removeNul,
  );
}

export function defineIntegerType(min, max) {
  return defineType((value) => Number.isInteger(value) && value >= min && value <= max);
}

export function defineEnumType(values) {
  return defineType((value) => values.includes(value));
}

export function defineLocalDateType(isInRange = () => true) {
  return defineType((value) => isValidLocalDate(value) && isInRange(value));
}

export function defineNullableType({ isValid, encode, decode }) {
  return defineType(
    (value) => value === null || isValid(value),
    (value) => (value === null ? null : encode(value)),
    (value) => (value === null ? null : decode(value)),
  );
}

export function defineObjectType(fields) {
  return defineType((value) => !findInvalidField(fields, value), JSON.stringify, parseColumn);
}

/** isValidList is a further condition on a list of valid items. */
export function defineListType(itemType, isValidList = () => true) {
  return defineType(
    (value) => Array.isArray(value) && value.every(itemType.isValid) && isValidList(value),
    JSON.stringify,
    parseColumn,
  );
}

export const BOOLEAN_TYPE = defineType((value) => typeof value === 'boolean', Number, Boolean);
export const NUMBER_TYPE = defineType(Number.isFinite);
export const INSTANT_TYPE = defineType(
  (value) =>
    typeof value === 'string' &&
    isValidLocalDate(value.slice(0, 10)) &&
    new Date(value).toJSON() === value,
);
export const TIME_TYPE = defineType(
  (value) => typeof value === 'string' && TIME_PATTERN.test(value),
);
