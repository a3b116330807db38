import { findExportedAt } from "../../utils/backup/backupFormat";
import { createMemoryFile } from "../../utils/files/readableFile";

/**
 * Keeps the cloud file in `text`. Set `failure` to "error" to make each read and write reject, to
 * "hang" to make them never settle, or to "silent" to make `put` resolve without writing.
 */
export function createFakeBackupStore(text = null) {
  async function injectFailure() {
    if (store.failure === "error") throw new Error("Injected cloud failure");
    if (store.failure === "hang") await new Promise(() => {});
  }

  const store = {
    text,
    failure: null,
    putCount: 0,
    connection: "connected",
    destinationType: "icloud",
    destination: { name: null, isOnDevice: false },

    getDestination: async () => (store.connection === "connected" ? store.destination : null),
    connect: async () => store.connection,

    async put(newText) {
      await injectFailure();
      store.putCount += 1;
      if (store.failure !== "silent") store.text = newText;
    },

    async get() {
      await injectFailure();
      return store.text === null ? null : createMemoryFile(store.text);
    },

    async lastModified() {
      await injectFailure();
      return findExportedAt(store.text ?? "");
    }
  };
  return store;
}
