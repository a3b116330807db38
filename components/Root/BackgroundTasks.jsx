import useAutomaticBackup from "../../hooks/backup/useAutomaticBackup";
import useRecoveryCopyRefresh from "../../hooks/recovery/useRecoveryCopyRefresh";
import useReminderSync from "../../hooks/reminders/useReminderSync";

/** Runs the work that has no screen, whether or not the diary is locked. */
export default function BackgroundTasks() {
  useReminderSync();
  useAutomaticBackup();
  useRecoveryCopyRefresh();
  return null;
}
