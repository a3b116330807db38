/** A file that cannot be imported. `code` selects the user-facing message. */
export class ImportError extends Error {
  constructor(code, detail) {
    super(`Cannot import the file (${code}): ${detail}`);
    this.name = "ImportError";
    this.code = code;
  }
}
