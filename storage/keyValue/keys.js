export const ROOT_KEY = "pencilday:root";
export const JOURNAL_KEY = "pencilday:journal";

/** Returns the keys of one generation. docs/storage.md describes their values. */
export function createKeys(generation) {
  const prefix = `pencilday:${generation}:`;
  return {
    prefix,
    index: `${prefix}index`,
    summary: `${prefix}summary`,
    settings: `${prefix}settings`,
    deviceState: `${prefix}device-state`,
    draft: `${prefix}draft`,
    sketchNames: `${prefix}sketch-names`,
    getMonthKey: (month) => `${prefix}month:${month}`,
    getThumbnailsKey: (month) => `${prefix}thumbnails:${month}`,
    getNotePageKey: (pageId) => `${prefix}notes:${pageId}`,
    getSketchKey: (sketchId) => `${prefix}sketch:${sketchId}`
  };
}

/** Returns the generation that `key` belongs to, or null if it belongs to none. */
export function getKeyGeneration(key) {
  const match = /^pencilday:(\d+):/.exec(key);
  return match && Number(match[1]);
}

/** Returns the sorted ids for which `getKey(id)` is one of `storedKeys`. */
export function listStoredIds(storedKeys, getKey) {
  const prefix = getKey("");
  return storedKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .sort();
}
