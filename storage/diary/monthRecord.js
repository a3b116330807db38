import { parseIfValid } from "../../utils/common/validation";
import { getMonth } from "../../utils/dates/dates";
import { decodeRecord } from "../keyValue/encoding";
import { monthSchema, storedEntrySchema } from "./records";

export const EMPTY_MONTH = { entries: [], notePageIds: {} };

export const isDamagedMonth = (record) => record.damagedValue !== undefined;

/** Returns the entries in a Map of month records. */
export const listEntries = (records) => [...records.values()].flatMap(({ entries }) => entries);

/** Divides the stored entries of `month` into the valid `entries` and the `invalidValues`. */
export function validateEntries(month, values) {
  const entriesByDate = new Map();
  const invalidValues = [];
  for (const value of values) {
    const entry = parseIfValid(storedEntrySchema, value);
    if (entry && getMonth(entry.date) === month && !entriesByDate.has(entry.date)) {
      entriesByDate.set(entry.date, entry);
    } else {
      invalidValues.push(value);
    }
  }
  return { entries: [...entriesByDate.values()], invalidValues };
}

/** Returns the record of an indexed month. Whatever is unreadable moves to `damagedValue`. */
export function decodeMonth(value, month) {
  const record = decodeRecord(value, monthSchema);
  if (!record) return { ...EMPTY_MONTH, damagedValue: value ?? "" };

  const { entries, invalidValues } = validateEntries(month, record.entries);
  if (invalidValues.length === 0) return { ...record, entries };
  const invalidText = invalidValues.map((invalidValue) => JSON.stringify(invalidValue)).join("");
  return { ...record, entries, damagedValue: (record.damagedValue ?? "") + invalidText };
}
