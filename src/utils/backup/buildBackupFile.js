import { BackupError } from './BackupError.js';
import { BACKUP_SECTIONS } from './backupSections.js';
import { findInvalidField } from './fieldTypes.js';
import { selectPortableSettings } from './portableSettings.js';
import {
  BACKUP_ENCODING_CHECK,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
} from '../../constants/backup.js';
import { getLocalDate } from '../calendar/localDate.js';
import { readRecordBatches } from '../database/backupRepository.js';

function serializeRecord(record) {
  return `\n    ${JSON.stringify(record)}`;
}

/**
 * Resolves to { fileName, text, omittedCount }, with one record on each line of text. The import's own
 * rules and size limit apply: a stored record that breaks them is left out and counted.
 */
export async function buildBackupFile({
  userDatabase,
  settings,
  currentTime,
  maxBytes = MAX_BACKUP_BYTES,
}) {
  const encoder = new TextEncoder();
  const chunks = [];
  let byteCount = 0;
  let omittedCount = 0;

  function appendChunk(chunk) {
    byteCount += encoder.encode(chunk).length;
    if (byteCount > maxBytes) {
      throw new BackupError('exportTooLarge', { maxBytes });
    }
    chunks.push(chunk);
  }

  appendChunk(`{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "encodingCheck": "${BACKUP_ENCODING_CHECK}",
  "exportedAt": "${currentTime.toISOString()}",
  "settings": ${JSON.stringify(selectPortableSettings(settings))}`);

  await userDatabase.runExclusively(async (connection) => {
    for (const [sectionName, section] of Object.entries(BACKUP_SECTIONS)) {
      let separator = '';
      appendChunk(`,\n  "${sectionName}": [`);
      await readRecordBatches(connection, section, (records) => {
        const validRecords = records.filter((record) => !findInvalidField(section.fields, record));
        omittedCount += records.length - validRecords.length;
        if (validRecords.length > 0) {
          appendChunk(separator + validRecords.map(serializeRecord).join(','));
          separator = ',';
        }
      });
      appendChunk('\n  ]');
    }
  });
  appendChunk('\n}\n');

  return {
    fileName: `runestead-${getLocalDate(currentTime)}.json`,
    text: chunks.join(''),
    omittedCount,
  };
}
