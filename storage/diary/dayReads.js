// Assembles days, `{ entry, sketch }`, from the records of a record reader.
import { splitIntoBatches } from "../../utils/common/batches";
import { memoizeByReference } from "../../utils/common/memoizeByReference";
import { getMonth } from "../../utils/dates/dates";
import { addGridData } from "../../utils/sketch/gridData";
import { getLibrarySketch, isLibraryId } from "../../utils/sketch/library";
import { createThumbnail } from "../../utils/sketch/thumbnail";
import { isDamagedMonth, listEntries } from "./monthRecord";
import { toEntry } from "./records";

// Each batch is validated in a task of its own.
const SKETCH_BATCH_SIZE = 8;

export const hasUserSketch = ({ sketchId }) => !isLibraryId(sketchId);

export const getThumbnail = memoizeByReference((sketch) => ({
  id: sketch.id,
  ...addGridData(createThumbnail(sketch))
}));

export async function readEntries(reader, dates) {
  const entries = listEntries(await reader.readMonths(dates.map(getMonth)));
  return entries.filter((entry) => dates.includes(entry.date));
}

export async function readSketches(reader, sketchIds) {
  const sketches = new Map(sketchIds.map((sketchId) => [sketchId, getLibrarySketch(sketchId)]));
  const userSketchIds = [...sketches.keys()].filter((sketchId) => !isLibraryId(sketchId));
  for (const batch of splitIntoBatches(userSketchIds, SKETCH_BATCH_SIZE)) {
    const records = await reader.readSketchRecords(batch);
    records.forEach((record, sketchId) => sketches.set(sketchId, record?.sketch ?? null));
  }
  return sketches;
}

/** `uses` are `{ sketchId, date }`. A thumbnail that is not stored is computed from its sketch. */
export async function readThumbnails(reader, uses) {
  const datedUses = uses.filter((use) => use.date && hasUserSketch(use));
  const records = await reader.readThumbnailRecords(datedUses.map((use) => getMonth(use.date)));
  const storedThumbnails = [...records.values()].flatMap((record) => record.thumbnails);
  const thumbnails = new Map(storedThumbnails.map((thumbnail) => [thumbnail.id, thumbnail]));

  const otherIds = uses.map((use) => use.sketchId).filter((sketchId) => !thumbnails.has(sketchId));
  for (const [sketchId, sketch] of await readSketches(reader, otherIds)) {
    thumbnails.set(sketchId, sketch && !isLibraryId(sketchId) ? getThumbnail(sketch) : sketch);
  }
  return thumbnails;
}

/** Resolves to a Map from date to note, for those of `entries` that have a readable note. */
export async function readNotes(reader, entries) {
  const dates = entries.filter((entry) => entry.hasNote).map((entry) => entry.date);
  const monthRecords = await reader.readMonths(dates.map(getMonth));
  const getPageIds = (date) => monthRecords.get(getMonth(date)).notePageIds[date] ?? [];
  const pages = await reader.readNotePages(dates.flatMap(getPageIds));

  const notes = new Map();
  for (const date of dates) {
    const parts = getPageIds(date).map((pageId) => pages.get(pageId).notes[date]);
    if (parts.length > 0 && !parts.includes(undefined)) notes.set(date, parts.join(""));
  }
  return notes;
}

/** Resolves to the days of `entries`, with their whole sketches and with `notes`. */
export async function attachContent(reader, entries, notes) {
  const sketchIds = entries.map((entry) => entry.sketchId);
  const sketches = await readSketches(reader, sketchIds);
  return entries.map((entry) => ({
    entry: { ...entry, note: notes.get(entry.date) ?? null },
    sketch: sketches.get(entry.sketchId)
  }));
}

/** Like attachContent, but a note whose read rejects counts as damaged. */
export async function readFullDays(reader, entries) {
  return attachContent(reader, entries, await readNotes(reader, entries).catch(() => new Map()));
}

export const getDamagedNoteId = (date) => `note:${date}`;

/** Returns an id for each unreadable part of a day from readFullDays. */
export function listDamagedIds({ entry, sketch }) {
  const isNoteDamaged = entry.hasNote && entry.note === null;
  return [
    ...(sketch ? [] : [entry.sketchId]),
    ...(isNoteDamaged ? [getDamagedNoteId(entry.date)] : [])
  ];
}

export async function readFullMonth(reader, month) {
  const record = (await reader.readMonths([month])).get(month);
  const days = await readFullDays(reader, record.entries);
  // The length distinguishes new damage to a month from damage that the user has already accepted.
  const monthIds = isDamagedMonth(record) ? [`${month}:${record.damagedValue.length}`] : [];
  return {
    days: days.map(({ entry, sketch }) => ({ entry: toEntry(entry), sketch })),
    damagedIds: [...new Set([...monthIds, ...days.flatMap(listDamagedIds)])]
  };
}
