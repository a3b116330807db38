// The app writes each entry and each sketch on a line of its own. Parsing such a file line by line
// keeps every task short, and confines a syntax error to its item.
import { mapInBatches } from "../common/mapInBatches";
import { parseJson } from "../common/parseJson";
import { SKETCHES_LINE } from "./backupFormat";

const parseItemLine = (line) => parseJson(line.endsWith(",") ? line.slice(0, -1) : line);

/** Resolves to the value in `json`, or to null. An item with a syntax error becomes null. */
export async function parseBackupJson(json, options) {
  if (!json.includes(`\n${SKETCHES_LINE}\n`)) return parseJson(json);
  const lines = json.split("\n");
  const envelope = parseJson(lines[0] + SKETCHES_LINE + lines.at(-1));
  if (envelope?.entries?.length !== 0 || envelope.sketches?.length !== 0) return parseJson(json);

  const entryCount = lines.indexOf(SKETCHES_LINE) - 1;
  const itemLines = lines.slice(1, -1).filter((line) => line !== SKETCHES_LINE);
  const items = await mapInBatches(itemLines, parseItemLine, options);
  const value = {
    ...envelope,
    entries: items.slice(0, entryCount),
    sketches: items.slice(entryCount)
  };
  // An edited file can be valid JSON with an item on several lines.
  return items.includes(null) ? (parseJson(json) ?? value) : value;
}
