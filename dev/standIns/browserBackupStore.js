import { findExportedAt } from "../../utils/backup/backupFormat";
import { getToday } from "../../utils/dates/localTime";
import { createMemoryFile } from "../../utils/files/readableFile";
import { createSampleBackupText } from "../sampleBackup";

const STORAGE_KEY = "dev:cloud-backup";

/** Keeps the "cloud" file in localStorage, so that it survives a reload and Delete all. */
export function createBrowserBackupStore(scenarios, clock) {
  const isAndroid = scenarios.has("backup-directory");
  const isAvailable = !scenarios.has("cloud-unavailable");
  const destination = { name: isAndroid ? "Documents" : null, isOnDevice: isAndroid };
  let isConnected = isAvailable && !isAndroid;

  if (scenarios.has("other-phone")) {
    localStorage.setItem(STORAGE_KEY, createSampleBackupText(getToday(clock)));
  }
  if (scenarios.has("cloud-truncated")) {
    localStorage.setItem(STORAGE_KEY, createSampleBackupText(getToday(clock)).slice(0, 5000));
  }

  return {
    destinationType: isAndroid ? "directory" : "icloud",
    getDestination: async () => (isConnected ? destination : null),
    lastModified: async () => findExportedAt(localStorage.getItem(STORAGE_KEY) ?? ""),

    async connect() {
      isConnected = isAvailable;
      return isConnected ? "connected" : "unavailable";
    },

    async get() {
      const text = localStorage.getItem(STORAGE_KEY);
      return text === null ? null : createMemoryFile(text);
    },

    async put(text) {
      if (scenarios.has("cloud-failure")) throw new Error("Scenario cloud-failure");
      if (scenarios.has("cloud-slow")) await new Promise(() => {});
      localStorage.setItem(STORAGE_KEY, text);
    }
  };
}
