/** Returns the length of `text` in UTF-8. */
export function countBytes(text) {
  return new TextEncoder().encode(text).length;
}
