import { createHash } from "node:crypto";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { readLines } from "../suggestions/commandLine.mjs";

const TRAINING_DIRECTORY = fileURLToPath(new URL("../../training", import.meta.url));

const computeHash = (text) => createHash("sha256").update(text).digest().readUInt32BE();

function readTexts(language, label) {
  const directory = join(TRAINING_DIRECTORY, language, label);
  const lines = readdirSync(directory).flatMap((name) => readLines(join(directory, name)));
  return [...new Set(lines.filter((line) => line !== "" && !line.startsWith("#")))];
}

/** Returns the `{ text, isPainful, hash }` of `language`, shuffled by their hashes. */
export function readExamples(language) {
  return ["painful", "ordinary"]
    .flatMap((label) =>
      readTexts(language, label).map((text) => ({
        text,
        isPainful: label === "painful",
        hash: computeHash(text)
      }))
    )
    .sort((first, second) => first.hash - second.hash);
}
