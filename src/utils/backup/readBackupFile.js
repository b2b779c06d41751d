import { BackupError } from './BackupError.js';
import { parseBackup } from './parseBackup.js';
import { MAX_BACKUP_BYTES } from '../../constants/backup.js';

/** file is { byteCount, readText }. An oversized one is refused before it is read into memory. */
export async function readBackupFile({ byteCount, readText }) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('fileTooLarge', { byteCount });
  }
  return parseBackup(await readText());
}
