import { createContext, useContext, useSyncExternalStore } from "react";

/** Holds `{ diary, backupManager, recoveryCopy }` once the diary has been opened. */
export const StorageContext = createContext(null);

export function useStorage() {
  return useContext(StorageContext);
}

export function useDiaryStore() {
  return useContext(StorageContext).diary;
}

export function useBackupManager() {
  return useContext(StorageContext).backupManager;
}

export function useRecoveryCopy() {
  return useContext(StorageContext).recoveryCopy;
}

/** Subscribes to one value of the diary store's state. */
export function useStoredState(selectValue) {
  const diary = useDiaryStore();
  return useSyncExternalStore(diary.subscribe, () => selectValue(diary.getState()));
}
