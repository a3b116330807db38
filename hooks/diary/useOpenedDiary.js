import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { createBackupManager } from "../../storage/backup/backupManager";
import { createRecoveryCopy } from "../../storage/backup/recoveryCopy";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { getMonth } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { getMonthQueryOptions } from "./diaryQueries";
import { refreshQueries } from "./refreshQueries";

// A shorter migration stays behind the splash screen.
const PROGRESS_DELAY_MS = 400;

/**
 * Opens the diary, once. `openedDiary` is the value for StorageContext. `migrationPercent` is null
 * unless a long migration is running.
 */
export default function useOpenedDiary() {
  const { keyValueStore, backupStore, recoveryFiles, clock } = useServices();
  const queryClient = useQueryClient();
  const [migrationPercent, setMigrationPercent] = useState(null);

  async function openDiary() {
    const startTime = clock.now();
    function onProgress(fraction) {
      if (clock.now() - startTime >= PROGRESS_DELAY_MS)
        setMigrationPercent(Math.round(fraction * 100));
    }
    const diary = await openDiaryStore(keyValueStore, { onProgress });
    const recoveryCopy = createRecoveryCopy({ diary, recoveryFiles, clock });
    await recoveryCopy.detectLoss();
    diary.subscribeToEntries((change) => refreshQueries(queryClient, change));
    // Reads behind the splash screen. The Month screen reports a failure itself.
    await queryClient.prefetchQuery(getMonthQueryOptions(diary, getMonth(getToday(clock))));
    return {
      diary,
      recoveryCopy,
      backupManager: createBackupManager({ diary, backupStore, clock })
    };
  }

  const query = useQuery({ queryKey: ["openedDiary"], queryFn: openDiary, gcTime: Infinity });

  function reopenDiary() {
    setMigrationPercent(null);
    query.refetch();
  }

  return { openedDiary: query.data, error: query.error, migrationPercent, reopenDiary };
}
