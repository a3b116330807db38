import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { BackupFileError } from "../../utils/backup/BackupFileError";

export const BACKUP_FILE_NAME = "Pencilday backup.json";
export const BACKUP_MIME_TYPE = "application/json";

/** Call before reading a backup file, so that an oversized one is never loaded into memory. */
export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    const detail = `${byteCount} bytes exceeds MAX_BACKUP_BYTES (${MAX_BACKUP_BYTES})`;
    throw new BackupFileError("too_large", detail);
  }
}
