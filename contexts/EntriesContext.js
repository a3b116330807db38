import { createContext, useContext, useSyncExternalStore } from "react";

/** Holds `{ diary, backupManager }` once the diary has been opened. */
export const EntriesContext = createContext(null);

export function useDiaryStore() {
  return useContext(EntriesContext).diary;
}

export function useBackupManager() {
  return useContext(EntriesContext).backupManager;
}

/** Subscribes to one value of the diary store's state. */
export function useStoredState(selectValue) {
  const diary = useDiaryStore();
  return useSyncExternalStore(diary.subscribe, () => selectValue(diary.getState()));
}
