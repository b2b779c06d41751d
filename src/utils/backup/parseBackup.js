import { BackupError } from './BackupError.js';
import { BACKUP_SECTIONS, getRecordKey } from './backupSections.js';
import { findInvalidField, INSTANT_TYPE, isPlainObject } from './fieldTypes.js';
import { selectPortableSettings } from './portableSettings.js';
import { BACKUP_ENCODING_CHECK, BACKUP_FORMAT, BACKUP_VERSION } from '../../constants/backup.js';

// What UTF-16 and single-byte encodings turn into when they are read as UTF-8.
const DECODING_FAILURE_PATTERN = /[\0\ufffd]/;

const HEADER_VALIDATORS = {
  version: (value) => value === BACKUP_VERSION,
  exportedAt: INSTANT_TYPE.isValid,
  settings: isPlainObject,
};

function parseJson(fileText) {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError('empty');
  }
  try {
    return JSON.parse(text);
  } catch {
    // A cut through the middle of a character is a truncation, so the last one is not tested.
    if (DECODING_FAILURE_PATTERN.test(text.replace(/\ufffd{1,3}$/, ''))) {
      throw new BackupError('wrongEncoding');
    }
    const isBackup = text.startsWith('{') && text.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError(isBackup ? 'truncated' : 'unknownFormat');
  }
}

function validateSection(sectionName, records) {
  if (!Array.isArray(records)) {
    throw new BackupError('invalidSection', { sectionName });
  }
  const section = BACKUP_SECTIONS[sectionName];
  const keys = new Set();
  records.forEach((record, index) => {
    const fieldName = findInvalidField(section.fields, record);
    if (fieldName) {
      throw new BackupError('invalidField', { sectionName, index, fieldName });
    }
    if (keys.add(getRecordKey(section, record)).size <= index) {
      throw new BackupError('duplicateKey', { sectionName, index });
    }
  });
}

/** Returns the backup in fileText, with every record validated, or throws a BackupError. */
export function parseBackup(fileText) {
  const backup = parseJson(fileText);
  if (backup?.format !== BACKUP_FORMAT) {
    throw new BackupError('unknownFormat');
  }
  if (backup.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', {
      version: backup.version,
      supportedVersion: BACKUP_VERSION,
    });
  }
  if ('encodingCheck' in backup && backup.encodingCheck !== BACKUP_ENCODING_CHECK) {
    throw new BackupError('wrongEncoding');
  }
  for (const [sectionName, isValid] of Object.entries(HEADER_VALIDATORS)) {
    if (!isValid(backup[sectionName])) {
      throw new BackupError('invalidSection', { sectionName });
    }
  }
  Object.keys(BACKUP_SECTIONS).forEach((name) => validateSection(name, backup[name]));
  return { ...backup, settings: selectPortableSettings(backup.settings) };
}
