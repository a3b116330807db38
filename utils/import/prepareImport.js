// The import pipeline, from a file to the days that it would add. It writes nothing.
import { createScheduler } from "../common/scheduler";
import { compareByDate } from "../dates/dates";
import { composeWords } from "./composeWords";
import { createEntries } from "./createEntries";
import { listPossibleOrders, resolveDate } from "./dateOrder";
import { groupDays } from "./groupDays";
import { ImportError } from "./ImportError";
import { listUnknownLabels, toMoodKey } from "./moodLabels";
import { countBackupOmissions, countOmissions } from "./omissions";
import { readSource } from "./readSource";

const READING_SHARE = 0.85;

const isMostlyStored = ({ days }) => days.filter((day) => day.storedEntry).length > days.length / 2;

/** Resolves to the file's Source, and its days in each order of day and month that is possible. */
async function readGroupings(file, environment, taskOptions) {
  const scheduler = createScheduler(taskOptions);
  const source = await readSource(file, {
    ...environment,
    scheduler: scheduler.getRange(0, READING_SHARE)
  });
  const groupings = [];
  for (const dateOrder of source.backup ? [] : listPossibleOrders(source.records)) {
    groupings.push(
      await groupDays(source.records, dateOrder, environment, scheduler.getRange(READING_SHARE, 1))
    );
  }
  return { source, groupings };
}

async function chooseGrouping({ records }, groupings, { askDateOrder }) {
  // The days of an earlier import show what the user answered then.
  const knownGrouping = groupings.length === 1 ? groupings[0] : groupings.find(isMostlyStored);
  if (knownGrouping) return knownGrouping;

  const listChoices = (record) =>
    groupings.map(({ dateOrder }) => ({ dateOrder, date: resolveDate(record, dateOrder) }));
  const countDates = (record) =>
    new Set(listChoices(record).flatMap(({ date }) => date ?? [])).size;
  const example =
    records.find((record) => countDates(record) === groupings.length) ??
    records.find(({ datesByOrder }) => datesByOrder);
  const answer = await askDateOrder({
    dateText: example.dateText,
    text: composeWords([example]).text,
    choices: listChoices(example).filter(({ date }) => date)
  });
  return groupings.find(({ dateOrder }) => dateOrder === answer);
}

async function mapMoodLabels(days, { askMoods }) {
  const labels = listUnknownLabels(days.flatMap((day) => (day.storedEntry ? [] : day.records)));
  if (labels.length === 0) return new Map();

  const earlierAnswers = new Map(
    days
      .filter(({ storedEntry, records }) => storedEntry && records.length === 1)
      .map(({ storedEntry, records }) => [toMoodKey(records[0].moodLabel), storedEntry.mood])
  );
  const answers = await askMoods(
    labels.map((item) => ({ ...item, mood: earlierAnswers.get(item.key) ?? item.mood }))
  );
  return answers && new Map(answers.map(({ key, mood }) => [key, mood]));
}

function assertHasDays(dates, { unreadable, future }) {
  if (dates.length > 0) return;
  if (future > 0)
    throw new ImportError("only_future_days", `all ${future} dated entries are in the future`);
  if (unreadable > 0)
    throw new ImportError("no_dates", `none of ${unreadable} entries has a readable date`);
  throw new ImportError("no_days", "the file has no entry with words, a mood or a drawing");
}

function prepareBackup(source, { today }) {
  const { format, backup } = source;
  const entries = backup.entries.filter(({ date }) => date <= today).sort(compareByDate);
  const omissions = countBackupOmissions(source, entries);
  const dates = entries.map(({ date }) => date);
  assertHasDays(dates, omissions);
  return {
    format,
    dates,
    contents: { entries, sketches: backup.sketches },
    omissions,
    backupFile: backup
  };
}

/**
 * Resolves to `{ format, dates, contents, omissions }` for a ReadableFile, or to null if a question
 * was dismissed. `dates` are all of the file's days; `contents` leaves out those that the diary
 * already has. A Pencilday backup also has `backupFile`.
 * docs/import.md describes `environment`.
 */
export async function prepareImport(file, environment) {
  const { runStep } = environment;
  const { source, groupings } = await runStep("reading", (options) =>
    readGroupings(file, environment, options)
  );
  if (source.backup) return prepareBackup(source, environment);

  const grouping = await chooseGrouping(source, groupings, environment);
  if (!grouping) return null;
  const dates = grouping.days.map(({ date }) => date);
  const omissions = countOmissions(source, grouping);
  assertHasDays(dates, omissions);

  const moodsByKey = await mapMoodLabels(grouping.days, environment);
  if (!moodsByKey) return null;
  const newDays = grouping.days.filter((day) => !day.storedEntry);
  const contents = await runStep("drawing", (options) =>
    createEntries(newDays, moodsByKey, environment, createScheduler(options))
  );
  return { format: source.format, dates, contents, omissions };
}
