// Counts what an import leaves out, by cause.
const sumValues = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** For a Source of Records and its result of groupDays. */
export function countOmissions({ records, omittedFileCount = 0 }, { days, skippedRecords }) {
  const countExtraDrawings = (day) => day.records.filter(({ drawing }) => drawing).slice(1).length;
  return {
    unreadable: skippedRecords.unreadable.length,
    future: skippedRecords.future.length,
    blank: skippedRecords.blank.length,
    media: sumValues(records, (record) => record.omittedMediaCount),
    drawing:
      sumValues(records, (record) => record.omittedDrawingCount) +
      sumValues(days, countExtraDrawings),
    file: omittedFileCount
  };
}

/** For the Source of a Pencilday backup, of which `pastEntries` are imported. */
export function countBackupOmissions({ backup, omittedFileCount = 0 }, pastEntries) {
  const countCodes = (...codes) =>
    backup.omissions.filter(({ code }) => codes.includes(code)).length;
  return {
    unreadable: countCodes("invalid_entry", "duplicate_date"),
    future: backup.entries.length - pastEntries.length,
    blank: 0,
    media: 0,
    drawing: countCodes("missing_sketch"),
    file: omittedFileCount
  };
}

/** Counts the entries and archive members that give no day. */
export const countSkippedItems = ({ unreadable, future, blank, file }) =>
  unreadable + future + blank + file;
