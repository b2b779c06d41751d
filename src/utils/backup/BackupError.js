/** code selects the user's message in describeBackupError, which also reads details. */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`backup rejected with code ${code} and details ${JSON.stringify(details)}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}
