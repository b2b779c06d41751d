// A field type has isValid(value) for a backup's value, and encode and decode to and from its column.
// These are plain predicates, because yup takes too long over the fields of 10,000 notes on a phone.

const LOCAL_DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const keepValue = (value) => value;

function defineType(isValid, encode = keepValue, decode = keepValue) {
  return { isValid, encode, decode };
}

/** Date accepts 30 February and moves it to March, so the value must also survive a round trip. */
function isExistingDate(value, pattern) {
  return (
    typeof value === 'string' &&
    pattern.test(value) &&
    Boolean(new Date(value).toJSON()?.startsWith(value))
  );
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

export function textType({ minLength = 0, maxLength = Infinity } = {}) {
  return defineType(
    (value) => typeof value === 'string' && value.length >= minLength && value.length <= maxLength,
    // SQLite on iOS ends a string at its first NUL.
    (value) => value.replace(/\0/g, ''),
  );
}

export function integerType(min, max) {
  return defineType((value) => Number.isInteger(value) && value >= min && value <= max);
}

export function enumType(values) {
  return defineType((value) => values.includes(value));
}

export function localDateType(isInRange = () => true) {
  return defineType((value) => isExistingDate(value, LOCAL_DATE_PATTERN) && isInRange(value));
}

export function nullableType({ isValid, encode, decode }) {
  return defineType(
    (value) => value === null || isValid(value),
    (value) => (value === null ? null : encode(value)),
    (value) => (value === null ? null : decode(value)),
  );
}

export function objectType(fields) {
  return defineType((value) => !findInvalidField(fields, value), JSON.stringify, parseColumn);
}

/** isValidList is a further condition on a list of valid items. */
export function listType(itemType, isValidList = () => true) {
  return defineType(
    (value) => Array.isArray(value) && value.every(itemType.isValid) && isValidList(value),
    JSON.stringify,
    parseColumn,
  );
}

export const BOOLEAN_TYPE = defineType((value) => typeof value === 'boolean', Number, Boolean);
export const NUMBER_TYPE = defineType(Number.isFinite);
export const INSTANT_TYPE = defineType((value) => isExistingDate(value, INSTANT_PATTERN));
export const TIME_TYPE = defineType(
  (value) => typeof value === 'string' && TIME_PATTERN.test(value),
);
