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

/**
 * Reads a file whose lines are a key and a comma-separated list. A key may have several lines.
 *
 * @param {(key: string) => boolean} isValidKey
 * @returns {{location: string, key: string, item: string}[]}
 */
export function readKeyedItems(relativePath, isValidKey) {
  return readRecords(relativePath, 2).flatMap(({ location, fields: [key, items] }) => {
    if (!isValidKey(key)) throw new Error(`${location}: unknown key "${key}"`);
    return splitField(items, ",").map((item) => ({ location, key, item }));
  });
}

/** Parses alternatives of one or two subjects each: "sofa + cat | sofa". */
export function parseTargets(field) {
  return splitField(field, "|").map((target) => splitField(target, "+"));
}

/** Returns one message for each of `entries` ({key, location}) that repeats an earlier key. */
export function findDuplicates(entries) {
  const locationsByKey = new Map();
  const messages = [];
  for (const { key, location } of entries) {
    const firstLocation = locationsByKey.get(key);
    if (firstLocation)
      messages.push(`${location}: "${key}" is already defined at ${firstLocation}`);
    else locationsByKey.set(key, location);
  }
  return messages;
}
