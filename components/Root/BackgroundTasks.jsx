import useAutomaticBackup from "../../hooks/backup/useAutomaticBackup";
import useTemporaryFileCleanup from "../../hooks/backup/useTemporaryFileCleanup";
import useRecoveryCopyRefresh from "../../hooks/recovery/useRecoveryCopyRefresh";
import useReminderSync from "../../hooks/reminders/useReminderSync";

/** Runs the work that has no screen, whether or not the diary is locked. */
export default function BackgroundTasks() {
  // Precedes the backup, which creates temporary files.
  useTemporaryFileCleanup();
  useReminderSync();
  useAutomaticBackup();
  useRecoveryCopyRefresh();
  return null;
}
