import { createMemoryFile } from "../../utils/files/readableFile";

const STORAGE_KEY = "dev:recovery-files";

/** Keeps the files in `files`, a Map from name to text, and calls `onChange` after each change. */
export function createFakeRecoveryFiles(files = new Map(), onChange = () => {}) {
  return {
    files,
    list: async () => [...files.keys()],
    open: async (name) => createMemoryFile(files.get(name), name),

    async create(name, chunks) {
      if (files.has(name)) throw new Error(`The file ${name} exists already`);
      files.set(name, chunks.join(""));
      onChange();
    },

    async remove(name) {
      if (!files.delete(name)) throw new Error(`The file ${name} does not exist`);
      onChange();
    }
  };
}

/** Keeps the files in localStorage, so that they survive a reload. */
export function createBrowserRecoveryFiles() {
  const files = new Map(JSON.parse(localStorage.getItem(STORAGE_KEY)));
  const saveFiles = () => localStorage.setItem(STORAGE_KEY, JSON.stringify([...files]));
  return createFakeRecoveryFiles(files, saveFiles);
}
