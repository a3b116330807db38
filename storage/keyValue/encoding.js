// Every stored value is a JSON object with a schemaVersion.
import { STORAGE_VERSION } from "../../constants/storage";
import { parseJson } from "../../utils/common/parseJson";
import { parseIfValid } from "../../utils/common/validation";

/** A `schemaVersion` in `record` takes precedence over the current one. */
export function encodeRecord(record) {
  return JSON.stringify({ schemaVersion: STORAGE_VERSION, ...record });
}

/** Converts `[key, record]` pairs to `[key, value]` pairs. A null record stays null. */
export function encodeRecords(records) {
  return records.map(([key, record]) => [key, record && encodeRecord(record)]);
}

/** Returns the record in `value`, or null if `value` is absent or does not match `schema`. */
export function decodeRecord(value, schema, schemaVersion = STORAGE_VERSION) {
  const record = parseJson(value);
  return record?.schemaVersion === schemaVersion ? (parseIfValid(schema, record) ?? null) : null;
}
