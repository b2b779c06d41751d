// Each function takes an edit, { name, length, omittedCount }, and returns null if no message applies.
import { COUNTER_THRESHOLD, NOTE_FIELDS } from '../../constants/journal.js';
import { formatCount, formatNumber } from '../text/formatCount.js';

export function describeCounter({ name, length }) {
  const { label, maxLength } = NOTE_FIELDS[name];
  return length >= maxLength * COUNTER_THRESHOLD
    ? `${label}: ${formatNumber(length)} / ${formatNumber(maxLength)}`
    : null;
}

export function describeOmission({ name, omittedCount }) {
  const { subject, maxLength } = NOTE_FIELDS[name];
  return omittedCount > 0
    ? `${subject} holds up to ${formatNumber(maxLength)} characters. ${formatCount(omittedCount, 'character')} at the end of what you added did not fit.`
    : null;
}
