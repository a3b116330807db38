/** `code` is "not_found", "rejected" or "unavailable". */
export class WordSketchError extends Error {
  constructor(code) {
    super(`The sketch request failed with ${code}`);
    this.code = code;
  }
}
