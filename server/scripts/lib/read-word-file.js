import { readFileSync } from "node:fs";

/** Returns the non-blank lines of `wordFile`, trimmed. */
export function readWordFile(wordFile) {
  return readFileSync(wordFile, "utf8")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}
