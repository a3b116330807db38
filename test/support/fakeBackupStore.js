import { findExportedAt } from "../../utils/backup/backupFormat";

/**
 * Keeps the cloud file in `text`. Set `failure` to "error" to make every call reject, or to
 * "silent" to make `put` resolve without writing.
 */
export function createFakeBackupStore(text = null) {
  function assertAvailable() {
    if (store.failure === "error") throw new Error("Injected cloud failure");
  }

  const store = {
    text,
    failure: null,
    putCount: 0,
    connection: "connected",
    destinationName: "iCloud Drive",
    canChooseDestination: false,

    isConnected: async () => store.connection === "connected",
    connect: async () => store.connection,

    async put(newText) {
      assertAvailable();
      store.putCount += 1;
      // As on Android, a shorter file is padded to the previous length.
      if (store.failure !== "silent") store.text = newText.padEnd(store.text?.length ?? 0);
    },

    async get() {
      assertAvailable();
      return store.text;
    },

    async lastModified() {
      assertAvailable();
      return findExportedAt(store.text ?? "");
    }
  };
  return store;
}
