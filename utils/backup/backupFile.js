import { mapInBatches } from "../common/mapInBatches";
import { scaleProgress } from "../common/scaleProgress";
import { readText } from "../files/readableFile";
import { parseEnvelope } from "./backupEnvelope";
import { assertBackupSize } from "./backupFormat";
import { hasSameFields, isEditedLater, isSameSketch } from "./dayComparison";
import { salvageEntry, salvageSettings, salvageSketch } from "./salvage";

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
    .filter((value, index) => !results[index] && value?.id && !usedIds.has(value.id))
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
  const getStepOptions = (start, end) => ({
    onProgress: scaleProgress(onProgress, start, end),
    signal
  });

  const envelope = await parseEnvelope(text, getStepOptions(0, 0.25));
  const sketchResults = await mapInBatches(
    envelope.sketches,
    salvageSketch,
    getStepOptions(0.25, 0.75)
  );
  const context = {
    sketchResultsById: indexSketchResults(sketchResults),
    // Decoding as UTF-8 turns the letters of any other encoding into a literal U+FFFD.
    hasDecodingErrors: text.includes("\ufffd")
  };
  const entryResults = await mapInBatches(
    envelope.entries,
    (value) => salvageEntry(value, context),
    getStepOptions(0.75, 1)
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
