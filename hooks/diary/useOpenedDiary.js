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
 * Opens the diary. `openedDiary` is the value for StorageContext, and `migrationPercent` is null
 * unless a long migration is running. After an `error`, `reopenDiary(options)` makes another attempt,
 * with the options `skipsUnreadableValues` and `startsRestore`.
 */
export default function useOpenedDiary() {
  const { keyValueStore, backupStore, recoveryFiles, clock } = useServices();
  const queryClient = useQueryClient();
  const [attempt, setAttempt] = useState({ index: 0 });
  const [migrationPercent, setMigrationPercent] = useState(null);

  async function openDiary() {
    const { skipsUnreadableValues, startsRestore } = attempt;
    const startTime = clock.now();
    function onProgress(fraction) {
      if (clock.now() - startTime < PROGRESS_DELAY_MS) return;
      setMigrationPercent(Math.round(fraction * 100));
    }
    const diary = await openDiaryStore(keyValueStore, { onProgress, skipsUnreadableValues });
    const backupManager = createBackupManager({ diary, backupStore, clock });
    const recoveryCopy = createRecoveryCopy({ diary, recoveryFiles, clock });
    const isWiped = await recoveryCopy.detectLoss();

    diary.subscribeToEntries((change) => refreshQueries(queryClient, change));
    // Reads behind the splash screen. The Month screen reports a failure itself.
    await queryClient.prefetchQuery(getMonthQueryOptions(diary, getMonth(getToday(clock))));

    // Each is removed when it has been shown, so that an unlock does not show it again.
    const launchPrompts = new Set(
      [isWiped && "recovery", startsRestore && "restore"].filter(Boolean)
    );
    return { diary, backupManager, recoveryCopy, launchPrompts };
  }

  const { data: openedDiary, error } = useQuery({
    queryKey: ["openedDiary", attempt],
    queryFn: openDiary,
    gcTime: Infinity
  });

  function reopenDiary(options) {
    setMigrationPercent(null);
    setAttempt({ ...options, index: attempt.index + 1 });
  }

  return { openedDiary, error, isRetry: attempt.index > 0, migrationPercent, reopenDiary };
}
