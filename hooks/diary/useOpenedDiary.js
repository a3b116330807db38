import { useCallback } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { createBackupManager } from "../../storage/backup/backupManager";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { queryMonth } from "../../storage/diary/queries";
import { getMonth, toDateString } from "../../utils/dates/dates";
import useAsyncValue from "./useAsyncValue";

/** Opens the diary. `data` is the value for StorageContext. */
export default function useOpenedDiary() {
  const { keyValueStore, backupStore, clock } = useServices();

  const openDiary = useCallback(async () => {
    const diary = await openDiaryStore(keyValueStore);
    // Fills the cache behind the splash screen. The Month screen reports a failure itself.
    await queryMonth(diary, getMonth(toDateString(clock.now()))).catch(() => {});
    return { diary, backupManager: createBackupManager({ diary, backupStore, clock }) };
  }, [keyValueStore, backupStore, clock]);

  return useAsyncValue(openDiary);
}
