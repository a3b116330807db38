import { findExportedAt } from "../../utils/backup/backupFormat";

const STORAGE_KEY = "dev:cloud-backup";

/** Keeps the "cloud" file in localStorage, so that it survives a reload and Delete all. */
export function createBrowserBackupStore(scenarios) {
  const isAvailable = !scenarios.has("cloud-unavailable");
  const isAndroid = scenarios.has("backup-directory");
  const get = async () => localStorage.getItem(STORAGE_KEY);

  return {
    destinationName: isAndroid ? "your backup folder" : "iCloud Drive",
    canChooseDestination: isAndroid,
    isConnected: async () => isAvailable,
    connect: async () => (isAvailable ? "connected" : "unavailable"),
    get,
    lastModified: async () => findExportedAt((await get()) ?? ""),

    async put(text) {
      if (scenarios.has("cloud-failure")) throw new Error("Scenario cloud-failure");
      if (scenarios.has("cloud-slow")) await new Promise(() => {});
      localStorage.setItem(STORAGE_KEY, text);
    }
  };
}
