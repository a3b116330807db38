// SQLite's message on Android, and the POSIX message that iOS and java.io include in theirs.
const DISK_FULL_MESSAGE = /disk is full|no space left on device/i;

/** The root key does not lead to a diary. `code` is "damaged_root" or "newer_version". */
export class RootKeyError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "RootKeyError";
    this.code = code;
  }
}

/** `error` can be an array, because AsyncStorage's multi-key methods reject with one. */
export function isDiskFullError(error) {
  return [error].flat().some((cause) => DISK_FULL_MESSAGE.test(cause?.message));
}

/** A value that a new generation needs could not be read, even by itself. */
export class UnreadableValueError extends Error {
  constructor(key) {
    super(`The read of the value for ${key} rejected`);
    this.name = "UnreadableValueError";
    this.code = "unreadable_value";
  }
}
