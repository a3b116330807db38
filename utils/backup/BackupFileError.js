/** A file of which nothing can be restored. `code` selects the user-facing message. */
export class BackupFileError extends Error {
  constructor(code, detail) {
    super(`Invalid backup file (${code}): ${detail}`);
    this.name = "BackupFileError";
    this.code = code;
  }
}
