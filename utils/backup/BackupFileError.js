/**
 * A backup file that cannot be restored.
 * `code` selects the user-facing message; `date` is the affected entry date, if there is one.
 */
export class BackupFileError extends Error {
  constructor(code, { detail, date } = {}) {
    super(detail ? `Invalid backup file (${code}): ${detail}` : `Invalid backup file (${code})`);
    this.name = "BackupFileError";
    this.code = code;
    this.date = date;
  }
}
