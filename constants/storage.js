// The format version of the stored diary. The backup file has a version of its own.
export const STORAGE_VERSION = 2;
