import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const DATA_DIRECTORY = fileURLToPath(new URL("../data", import.meta.url));

/** Returns the non-comment lines of a tab-separated file as {location, fields}. */
export function readRecords(relativePath, fieldCount) {
  return readFileSync(path.join(DATA_DIRECTORY, relativePath), "utf8")
    .split("\n")
    .flatMap((line, index) => {
      if (line.trim() === "" || line.startsWith("#")) return [];
      const location = `data/${relativePath}:${index + 1}`;
      const fields = line.split("\t").map((field) => field.trim());
      if (fields.length !== fieldCount) {
        throw new Error(`${location}: expected ${fieldCount} fields, found ${fields.length}`);
      }
      return [{ location, fields }];
    });
}

/** Returns the records of all .tsv files in `directory`, which is relative to server/data. */
export function readDirectoryRecords(directory, fieldCount) {
  return readdirSync(path.join(DATA_DIRECTORY, directory))
    .filter((name) => name.endsWith(".tsv"))
    .sort()
    .flatMap((name) => readRecords(`${directory}/${name}`, fieldCount));
}

export function splitField(field, separator) {
  return field
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}
