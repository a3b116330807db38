import { throwIfAborted } from "../common/abort";
import { splitIntoBatches, yieldToEventLoop } from "../common/batches";
import { readText } from "../files/readableFile";
import { parseEnvelope } from "./backupEnvelope";
import { assertBackupSize } from "./backupFormat";
import { hasSameFields, isEditedLater, isSameSketch } from "./dayComparison";
import { salvageEntry, salvageSettings, salvageSketch } from "./salvage";

const BATCH_SIZE = 200;

/** Maps each id to its first result of salvageSketch, incomplete if another drawing has the id. */
function indexSketchResults(results) {
  const resultsById = new Map();
  for (const result of results.filter(Boolean)) {
    const firstResult = resultsById.get(result.sketch.id);
    if (!firstResult) resultsById.set(result.sketch.id, result);
    else if (!isSameSketch(firstResult.sketch, result.sketch)) firstResult.isComplete = false;
  }
  return resultsById;
}

function listUnusedSketchOmissions({ entries, sketches }, results) {
  const usedIds = new Set(entries.map((value) => value?.sketchId));
  return sketches
    .filter((value, index) => !results[index] && !usedIds.has(value?.id))
    .map(() => ({ code: "unused_sketch", date: null }));
}

/** Keeps the later edit of each date. Returns `{ entries, omissions }`. */
function removeDuplicates(entries) {
  const entriesByDate = new Map();
  const omissions = [];
  for (const entry of entries) {
    const otherEntry = entriesByDate.get(entry.date);
    if (!otherEntry || isEditedLater(entry, otherEntry)) entriesByDate.set(entry.date, entry);
    if (
      otherEntry &&
      !(hasSameFields(entry, otherEntry) && entry.sketchId === otherEntry.sketchId)
    ) {
      omissions.push({ code: "duplicate_date", date: entry.date });
    }
  }
  return { entries: [...entriesByDate.values()], omissions };
}

/**
 * Resolves to `{ exportedAt, entries, sketches, settings, omissions }` with everything readable in
 * `text`. Each omission is `{ code, date }`, where `date` can be null. Rejects with a
 * BackupFileError if `text` is not a backup that this release can open.
 */
export async function parseBackupFile(text, { onProgress, signal } = {}) {
  const envelope = parseEnvelope(text);
  const itemCount = envelope.sketches.length + envelope.entries.length;
  let completedCount = 0;

  async function mapInBatches(values, mapValue) {
    const results = [];
    for (const batch of splitIntoBatches(values, BATCH_SIZE)) {
      if (itemCount > BATCH_SIZE) await yieldToEventLoop();
      throwIfAborted(signal);
      results.push(...batch.map(mapValue));
      completedCount += batch.length;
      onProgress?.(completedCount / itemCount);
    }
    return results;
  }

  const sketchResults = await mapInBatches(envelope.sketches, salvageSketch);
  const context = {
    sketchResultsById: indexSketchResults(sketchResults),
    // Decoding as UTF-8 turns the letters of any other encoding into a literal U+FFFD.
    hasDecodingErrors: text.includes("\ufffd")
  };
  const entryResults = await mapInBatches(envelope.entries, (value) =>
    salvageEntry(value, context)
  );
  const { entries, omissions: duplicateOmissions } = removeDuplicates(
    entryResults.flatMap(({ entry }) => entry ?? [])
  );
  const { settings, omissions: settingsOmissions } = salvageSettings(envelope.settings);

  return {
    exportedAt: envelope.exportedAt,
    entries,
    sketches: [...context.sketchResultsById.values()].map(({ sketch }) => sketch),
    settings,
    omissions: [
      ...entryResults.flatMap((result) => result.omissions),
      ...duplicateOmissions,
      ...listUnusedSketchOmissions(envelope, sketchResults),
      ...settingsOmissions
    ]
  };
}

/** Like parseBackupFile, for a ReadableFile. An oversized file is refused before it is read. */
export async function readBackupFile(file, { onProgress, signal } = {}) {
  assertBackupSize(file.size);
  return parseBackupFile(await readText(file, { signal }), { onProgress, signal });
}
