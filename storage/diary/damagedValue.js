// A month's damagedValue is the text of its unreadable entries. It is kept for a raw export, and
// marks the month as damaged even when it is empty. Every entry starts with its date, so the text
// can be divided by date without being valid JSON.
const FRAGMENT_START = /(?=\{\\*"date\\*":)/;
const FRAGMENT_DATE = /^\{\\*"date\\*":\\*"(\d{4}-\d{2}-\d{2})/;

const getFragmentDate = (fragment) => FRAGMENT_DATE.exec(fragment)?.[1];

/** Returns the dates of which `damagedValue` holds some text. */
export function listDamagedDates(damagedValue) {
  return damagedValue.split(FRAGMENT_START).map(getFragmentDate).filter(Boolean);
}

/** Returns `damagedValue` without the text of the entries on `dates`. */
export function omitDamagedDates(damagedValue, dates) {
  return damagedValue
    .split(FRAGMENT_START)
    .filter((fragment) => !dates.includes(getFragmentDate(fragment)))
    .join("");
}
