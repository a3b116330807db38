import { useCallback, useEffect } from "react";
import { BACKUP_DEBOUNCE_MS } from "../../constants/limits";
import { useServices } from "../../contexts/ServicesContext";
import { useBackupManager, useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import { getBackupDelay } from "../../storage/backup/backupManager";
import useAppStateChange from "../common/useAppStateChange";

/**
 * Backs up after a change, debounced. Timers stop in the background, so a pending backup also runs
 * on launch, on foreground and on background.
 */
export default function useAutomaticBackup() {
  const { clock } = useServices();
  const diary = useDiaryStore();
  const backupManager = useBackupManager();
  const revision = useStoredState((state) => state.revision);
  const lastBackupAt = useStoredState((state) => state.settings.lastBackupAt);

  const backUpIfDue = useCallback(() => {
    backupManager
      .backUpIfDue()
      .catch((error) => console.warn("The backup result could not be stored", error));
  }, [backupManager]);

  useEffect(backUpIfDue, [backUpIfDue]);
  useAppStateChange((appState) => appState !== "inactive" && backUpIfDue());

  useEffect(() => {
    const delayMs = getBackupDelay(diary.getState(), clock.now());
    if (delayMs === null) return undefined;
    const timer = setTimeout(backUpIfDue, Math.max(delayMs, BACKUP_DEBOUNCE_MS));
    return () => clearTimeout(timer);
  }, [diary, clock, backUpIfDue, revision, lastBackupAt]);
}
