import { useEffect } from "react";
import { BACKUP_DEBOUNCE_MS } from "../../constants/limits";
import { useBackupManager, useDiaryStore } from "../../contexts/StorageContext";
import useAppStateChange from "../common/useAppStateChange";

/**
 * Backs up after a change, debounced. Timers stop in the background, so a backup that is due also
 * runs on launch, on foreground and on background.
 */
export default function useAutomaticBackup() {
  const diary = useDiaryStore();
  const backupManager = useBackupManager();

  useAppStateChange((appState) => appState !== "inactive" && backupManager.backUpIfDue());

  useEffect(() => {
    let timer;
    function scheduleBackup() {
      clearTimeout(timer);
      const delayMs = backupManager.getDelay();
      if (delayMs !== null)
        timer = setTimeout(handleTimeout, Math.max(delayMs, BACKUP_DEBOUNCE_MS));
    }
    // A timer can fire before the clock has reached its time.
    function handleTimeout() {
      if (backupManager.getDelay() === 0) backupManager.backUpIfDue();
      else scheduleBackup();
    }

    backupManager.backUpIfDue();
    scheduleBackup();
    // The result of a backup is a change of the state too, so a failure schedules its retry.
    const unsubscribe = diary.subscribe(scheduleBackup);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [diary, backupManager]);
}
