import {
  APP_NAME,
  REPLACEMENT_SKETCH_ID,
  SKETCHES_LINE,
  assertBackupSize,
  pickPortableSettings
} from "../../utils/backup/backupFormat";
import { BACKUP_VERSION } from "../../utils/backup/backupMigrations";
import { toDiaryContents } from "../../utils/backup/planMerge";
import { throwIfAborted } from "../../utils/common/abort";
import { countBytes } from "../../utils/text/countBytes";
import { createProgressTracker } from "../diary/progressTracker";

const MAX_ATTEMPT_COUNT = 3;

const escapeCodeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

// The parser takes a literal U+FFFD for a decoding error, so one that the user entered is escaped.
const toReadableJson = (value) => JSON.stringify(value).replaceAll("\ufffd", escapeCodeUnit);

function toAsciiJson(value) {
  const json = JSON.stringify(value);
  // Even ASCII text can be held with two bytes for each character. A decoded string is not.
  const bytes = new TextEncoder().encode(json.replace(/[^\0-\x7f]/g, escapeCodeUnit));
  return new TextDecoder().decode(bytes);
}

const toExportedDay = ({ entry, sketch }) => ({
  entry: sketch ? entry : { ...entry, sketchId: REPLACEMENT_SKETCH_ID },
  sketch
});

function toExportedSettings(settings) {
  const { backupOn, lastBackupAt } = settings;
  return {
    ...pickPortableSettings(settings),
    backupOn,
    lastBackupAt,
    schemaVersion: BACKUP_VERSION
  };
}

async function serializeDiary(diary, exportedAt, { isAscii, onProgress, signal }) {
  const serializeValue = isAscii ? toAsciiJson : toReadableJson;
  const { months, settings, dayCount } = diary.getState();
  const header = `{"schemaVersion":${BACKUP_VERSION},"exportedAt":"${exportedAt}","app":"${APP_NAME}","entries":[`;
  const divider = `\n${SKETCHES_LINE}`;
  const footer = `\n],"settings":${serializeValue(toExportedSettings(settings))}}`;
  const entryChunks = [];
  const sketchChunks = [];
  const sketchIds = new Set();
  const damagedIds = [];
  const advance = createProgressTracker(months.length, { onProgress, signal });
  let byteCount = countBytes(header + divider + footer);

  function appendItem(chunks, item) {
    chunks.push(`${chunks.length > 0 ? "," : ""}\n${serializeValue(item)}`);
    byteCount += countBytes(chunks.at(-1));
    assertBackupSize(byteCount);
  }

  for (const month of months) {
    throwIfAborted(signal);
    const fullMonth = await diary.readFullMonth(month);
    const { entries, sketches } = toDiaryContents(fullMonth.days.map(toExportedDay));
    damagedIds.push(...fullMonth.damagedIds);
    entries.forEach((entry) => appendItem(entryChunks, entry));
    for (const sketch of sketches.filter(({ id }) => !sketchIds.has(id))) {
      sketchIds.add(sketch.id);
      appendItem(sketchChunks, sketch);
      await advance(0);
    }
    await advance(1);
  }

  // The stored count includes unreadable days, so it reveals any further loss in a damaged month.
  if (entryChunks.length < dayCount) damagedIds.push(`missing:${dayCount - entryChunks.length}`);
  const chunks = [header, ...entryChunks, divider, ...sketchChunks, footer];
  return { chunks, dayCount: entryChunks.length, damagedIds };
}

/**
 * Serializes the diary one month at a time. Resolves to `{ chunks, dayCount, damagedIds, revision }`:
 * the backup file is `chunks.join("")`, and `damagedIds` names what was unreadable. Rejects with a
 * BackupFileError if the file would be too large to restore. The options are `onProgress`, `signal`
 * and `isAscii`, which writes every other character as a JSON escape.
 */
export async function exportDiary(diary, exportedAt, options = {}) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const { revision } = diary.getState();
    const result = await serializeDiary(diary, exportedAt, options);
    // A save between two months could have moved an entry out of the snapshot.
    if (diary.getState().revision === revision) return { ...result, revision };
  }
  throw new Error(`The diary changed during each of ${MAX_ATTEMPT_COUNT} export attempts`);
}
