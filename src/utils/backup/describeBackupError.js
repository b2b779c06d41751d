import { BackupError } from './BackupError.js';
import { BACKUP_SECTION_NOUNS, MAX_BACKUP_MEGABYTES } from '../../constants/backup.js';
import { formatNumber } from '../text/formatCount.js';

function formatRecordLabel({ sectionName, index }) {
  return `${BACKUP_SECTION_NOUNS[sectionName][0]} ${formatNumber(index + 1)}`;
}

const MESSAGES = {
  fileTooLarge: ({ byteCount }) =>
    `This file is ${formatNumber(Math.ceil(byteCount / 1_000_000))} MB, and the limit is ${MAX_BACKUP_MEGABYTES} MB.`,
  exportTooLarge: () =>
    `Your data is over the limit of ${MAX_BACKUP_MEGABYTES} MB for one file. You can still export the journal as Markdown.`,
  empty: () => 'This file is empty. Copy it to this phone again.',
  wrongEncoding: () =>
    'This file is not UTF-8 text. If it is a Runestead export, save it as UTF-8.',
  unknownFormat: () =>
    'This is not a Runestead export. Choose the .json file made by “Export all data”.',
  truncated: () => 'This export is cut short or damaged. Copy it again, or make a new one.',
  newerVersion: () => 'This export was made by a newer version of Runestead. Update the app first.',
  invalidSection: ({ sectionName }) =>
    `This export is damaged: its “${sectionName}” part is missing or unreadable.`,
  invalidField: (details) =>
    `This export is damaged: the “${details.fieldName}” of ${formatRecordLabel(details)} is not valid.`,
  duplicateKey: (details) =>
    `This export is damaged: ${formatRecordLabel(details)} repeats an earlier one.`,
};

/** The user's message for a BackupError. Any other error is logged and gets fallbackMessage. */
export function describeBackupError(error, fallbackMessage) {
  if (error instanceof BackupError) {
    return MESSAGES[error.code](error.details);
  }
  console.warn(`action failed with fallbackMessage "${fallbackMessage}"`, error);
  return fallbackMessage;
}
