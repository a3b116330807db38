import * as v from "valibot";
import { createEmptyList, createIntegerSchema } from "../common/validation";
import { timestampSchema } from "../diary/schemas";
import { BackupFileError } from "./BackupFileError";
import { APP_NAME, assertBackupSize, hasBackupPrefix, hasBackupSuffix } from "./backupFormat";
import { parseBackupJson } from "./backupJson";
import { BACKUP_VERSION, migrateBackupFile } from "./backupMigrations";

// The first sketchId of a backup comes after this many characters.
const MIN_IDENTIFIABLE_LENGTH = 200;
const ENCODING_SAMPLE_LENGTH = 4000;

const envelopeSchema = v.object({
  schemaVersion: createIntegerSchema(1),
  exportedAt: v.fallback(timestampSchema, null),
  entries: v.array(v.unknown()),
  sketches: v.fallback(v.array(v.unknown()), createEmptyList),
  settings: v.fallback(v.looseObject({}), {})
});

// Other apps' files also have schemaVersion, exportedAt and entries.
function isPencildayFile(value) {
  if (value?.app === APP_NAME) return true;
  if (!Array.isArray(value?.entries)) return false;
  return Array.isArray(value.sketches) || value.entries.some((entry) => entry?.sketchId);
}

/** Returns the BackupFileError for `text`, which is not JSON. */
function diagnoseText(text) {
  if (text === "") return new BackupFileError("empty", "the file is empty");
  if (text.startsWith("{\\rtf")) return new BackupFileError("rich_text", "the format is RTF");

  // Decoded as UTF-8, the ASCII characters of UTF-16 and UTF-32 are separated by U+0000.
  const sample = text.slice(0, ENCODING_SAMPLE_LENGTH);
  if (/^\ufffd*\0*\{\0/.test(sample) && sample.replaceAll("\0", "").includes('"exportedAt"')) {
    return new BackupFileError("wrong_encoding", "the encoding is not UTF-8");
  }

  const isBackup =
    text.length < MIN_IDENTIFIABLE_LENGTH
      ? hasBackupPrefix(text)
      : text.startsWith("{") && /"sketch(Id|es)"|"app":"Pencilday"/.test(text);
  if (!isBackup) return new BackupFileError("not_a_backup", "the content is not JSON");
  return hasBackupSuffix(text)
    ? new BackupFileError("malformed", "the JSON has a syntax error")
    : new BackupFileError("incomplete", "the JSON is truncated");
}

/**
 * Resolves to the top level of a backup file, migrated to BACKUP_VERSION. Its entries, sketches and
 * settings are not validated yet. Rejects with a BackupFileError that names the cause.
 */
export async function parseEnvelope(text, options) {
  assertBackupSize(text.length);
  // trim() also removes a byte order mark.
  const json = text.trim();
  const value = await parseBackupJson(json, options);
  if (value === null) throw diagnoseText(json);
  if (!isPencildayFile(value)) throw new BackupFileError("not_a_backup", "it has other fields");

  if (value.schemaVersion > BACKUP_VERSION) {
    const detail = `schemaVersion ${value.schemaVersion} is above ${BACKUP_VERSION}`;
    throw new BackupFileError("newer_version", detail);
  }
  const { output, issues } = v.safeParse(envelopeSchema, value);
  if (issues) throw new BackupFileError("malformed", v.summarize(issues));
  return migrateBackupFile(output);
}
