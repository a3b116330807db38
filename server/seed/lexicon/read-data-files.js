import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const DATA_DIRECTORY = fileURLToPath(new URL("../../data", import.meta.url));

/** Returns the non-comment lines of a tab-separated file as {location, fields}. */
function readRecords(relativePath, fieldCount) {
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

function readDirectory(directory, fieldCount) {
  return readdirSync(path.join(DATA_DIRECTORY, directory))
    .filter((name) => name.endsWith(".tsv"))
    .sort()
    .flatMap((name) => readRecords(`${directory}/${name}`, fieldCount));
}

function splitField(field, separator) {
  return field
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Parses the files under server/data. docs/word-service.md describes their formats. */
export function readDataFiles() {
  return {
    subjects: readDirectory("subjects", 3).map(({ location, fields: [name, senses, artIds] }) => ({
      location,
      name,
      senses: senses === "-" ? [] : splitField(senses, ","),
      artIds: splitField(artIds, " ")
    })),
    associations: readDirectory("associations", 2).map(
      ({ location, fields: [targets, words] }) => ({
        location,
        targets: splitField(targets, "|").map((target) => splitField(target, "+")),
        words: splitField(words, ",")
      })
    ),
    parents: readRecords("parents.tsv", 3).map(
      ({ location, fields: [sense, distance, subject] }) => ({
        location,
        sense,
        maxDistance: Number(distance),
        subject
      })
    )
  };
}
