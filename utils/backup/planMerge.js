// Combines two diaries, each `{ entries, sketches }`: the "local" one and an "incoming" one.
import { compareByDate } from "../dates/dates";
import { getLibrarySketch } from "../sketch/library";
import { REPLACEMENT_SKETCH_ID } from "./backupFormat";
import { isEditedLater, isSameDay } from "./dayComparison";

function indexDays({ entries, sketches }) {
  const sketchesById = new Map(sketches.map((sketch) => [sketch.id, sketch]));
  const toDay = (entry) => ({
    entry,
    sketch: sketchesById.get(entry.sketchId) ?? getLibrarySketch(entry.sketchId)
  });
  return new Map([...entries].sort(compareByDate).map((entry) => [entry.date, toDay(entry)]));
}

/**
 * Compares two diaries by date. Every date is in exactly one of the lists of the result, oldest
 * first: `localOnlyDates`, `identicalDates`, `incomingOnlyDays`, and `differences`, whose items
 * are `{ date, local, incoming }` with a Day for each side.
 */
export function planMerge(localDiary, incomingDiary) {
  const localDays = indexDays(localDiary);
  const incomingDays = indexDays(incomingDiary);
  const plan = {
    localOnlyDates: [...localDays.keys()].filter((date) => !incomingDays.has(date)),
    identicalDates: [],
    incomingOnlyDays: [],
    differences: []
  };
  for (const [date, incoming] of incomingDays) {
    const local = localDays.get(date);
    if (!local) plan.incomingOnlyDays.push(incoming);
    else if (isSameDay(local, incoming)) plan.identicalDates.push(date);
    else plan.differences.push({ date, local, incoming });
  }
  return plan;
}

/** Returns the sorted dates of each diary in `plan`, as `{ local, incoming }`. */
export function listPlanDates({ localOnlyDates, identicalDates, incomingOnlyDays, differences }) {
  const sharedDates = [...identicalDates, ...differences.map(({ date }) => date)];
  return {
    local: [...sharedDates, ...localOnlyDates].sort(),
    incoming: [...sharedDates, ...incomingOnlyDays.map(({ entry }) => entry.date)].sort()
  };
}

/** Returns how many days each diary would lose if the other replaced it. */
export function countUniqueDays({ localOnlyDates, incomingOnlyDays, differences }) {
  return {
    local: localOnlyDates.length + differences.length,
    incoming: incomingOnlyDays.length + differences.length
  };
}

export function countMergedDays({ localOnlyDates, identicalDates, incomingOnlyDays, differences }) {
  return (
    localOnlyDates.length + identicalDates.length + incomingOnlyDays.length + differences.length
  );
}

/** Returns how many days a backup file would lose, including those that could not be parsed. */
export function countLostBackupDays(plan, omissions) {
  const unreadableCount = omissions.filter(({ code }) => code === "invalid_entry").length;
  return countUniqueDays(plan).incoming + unreadableCount;
}

function countIntactParts({ entry, sketch }) {
  return [sketch, sketch && sketch.id !== REPLACEMENT_SKETCH_ID, entry.note].filter(Boolean).length;
}

/** Returns the side of the later edit. Of two copies of one edit, the undamaged one wins. */
export function getLaterSide({ local, incoming }) {
  if (isEditedLater(local.entry, incoming.entry)) return "local";
  if (isEditedLater(incoming.entry, local.entry)) return "incoming";
  const isSameEdit = local.entry.text === incoming.entry.text;
  return isSameEdit && countIntactParts(incoming) > countIntactParts(local) ? "incoming" : "local";
}

/** Returns the Days to write into the local diary. `sides` maps each differing date to a side. */
export function selectIncomingDays({ incomingOnlyDays, differences }, sides) {
  const chosenDifferences = differences.filter(({ date }) => sides.get(date) === "incoming");
  return [...incomingOnlyDays, ...chosenDifferences.map(({ incoming }) => incoming)];
}

/** Returns `days` as `{ entries, sketches }`, with each readable user sketch once. */
export function toDiaryContents(days) {
  const userSketches = days
    .map(({ sketch }) => sketch)
    .filter((sketch) => sketch && sketch.source !== "library");
  return {
    entries: days.map(({ entry }) => entry),
    sketches: [...new Map(userSketches.map((sketch) => [sketch.id, sketch])).values()]
  };
}
