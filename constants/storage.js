// The format version of the stored diary. The backup file has a version of its own.
export const STORAGE_VERSION = 2;

// In the app's documents directory. plugins/withBackupRules.js keeps it out of Android's backup.
export const RECOVERY_DIRECTORY_NAME = "recovery";
export const RECOVERY_IDLE_DELAY_MS = 5 * 1000;
