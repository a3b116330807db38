import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../contexts/ServicesContext";
import { createBackupManager } from "../../storage/backup/backupManager";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { getMonth, toDateString } from "../../utils/dates/dates";
import { getMonthQueryOptions } from "./diaryQueries";
import { refreshQueries } from "./refreshQueries";

/** Opens the diary, once. `data` is the value for StorageContext. */
export default function useOpenedDiary() {
  const { keyValueStore, backupStore, clock } = useServices();
  const queryClient = useQueryClient();

  async function openDiary() {
    const diary = await openDiaryStore(keyValueStore);
    diary.subscribeToEntries((change) => refreshQueries(queryClient, change));
    // Reads behind the splash screen. The Month screen reports a failure itself.
    const currentMonth = getMonth(toDateString(clock.now()));
    await queryClient.prefetchQuery(getMonthQueryOptions(diary, currentMonth));
    return { diary, backupManager: createBackupManager({ diary, backupStore, clock }) };
  }

  return useQuery({ queryKey: ["openedDiary"], queryFn: openDiary, gcTime: Infinity });
}
