// The notes of a month are packed into pages, so that neither the size of a value nor the number
// of keys follows the notes. A note that is longer than a page continues on further pages.

// Even at six bytes for each escaped code unit, two pages fit in one journal.
const MAX_PAGE_LENGTH = 100000;
const ENDS_IN_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Divides `note` into parts of at most one page, without dividing a surrogate pair. */
function splitNote(note) {
  const parts = [];
  let start = 0;
  while (note.length - start > MAX_PAGE_LENGTH) {
    const end = start + MAX_PAGE_LENGTH;
    parts.push(note.slice(start, ENDS_IN_HIGH_SURROGATE.test(note[end - 1]) ? end - 1 : end));
    start += parts.at(-1).length;
  }
  return [...parts, note.slice(start)];
}

/** Returns pages, each an object from date to text, that hold the notes of `entries`. */
function packNotes(entries) {
  const pages = [];
  let pageLength = 0;
  for (const { date, note } of entries) {
    for (const [partIndex, part] of splitNote(note).entries()) {
      if (pages.length === 0 || partIndex > 0 || pageLength + part.length > MAX_PAGE_LENGTH) {
        pages.push({});
        pageLength = 0;
      }
      pages.at(-1)[date] = part;
      pageLength += part.length;
    }
  }
  return pages;
}

const omitDates = (valuesByDate, dates) =>
  Object.fromEntries(Object.entries(valuesByDate).filter(([date]) => !dates.includes(date)));

function getNextPageNumber(notePageIds) {
  const pageIds = Object.values(notePageIds).flat();
  return 1 + Math.max(0, ...pageIds.map((pageId) => Number(pageId.split(":")[1])));
}

/** Returns those of `entries` whose note is not on the same date in `otherEntries`. */
function omitUnchangedNotes(entries, otherEntries) {
  const isUnchanged = ({ date, note }) =>
    note !== null && otherEntries.some((other) => other.date === date && other.note === note);
  return entries.filter((entry) => !isUnchanged(entry));
}

/** Resolves to the month's next `notePageIds`, with the `changes` and `newRecords` of its pages. */
export async function planNoteChanges(reader, { month, record, removedEntries, addedEntries }) {
  const { getNotePageKey } = reader.keys;
  const oldEntries = omitUnchangedNotes(removedEntries, addedEntries);
  const newEntries = omitUnchangedNotes(addedEntries, removedEntries);
  const changedDates = [...oldEntries, ...newEntries].map((entry) => entry.date);
  const notePageIds = omitDates(record.notePageIds, changedDates);

  const oldPageIds = changedDates.flatMap((date) => record.notePageIds[date] ?? []);
  const changes = [...(await reader.readNotePages(oldPageIds))].map(([pageId, page]) => {
    const notes = omitDates(page.notes, changedDates);
    return [getNotePageKey(pageId), Object.keys(notes).length > 0 ? { notes } : null];
  });

  const firstPageNumber = getNextPageNumber(record.notePageIds);
  const newRecords = [];
  for (const notes of packNotes(newEntries.filter(({ note }) => note !== null))) {
    const pageId = `${month}:${firstPageNumber + newRecords.length}`;
    for (const date of Object.keys(notes)) (notePageIds[date] ??= []).push(pageId);
    newRecords.push([getNotePageKey(pageId), { notes }]);
  }
  return { notePageIds, changes, newRecords };
}
