// What the writer and the readers of a backup file share. See docs/backup-format.md.
import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { toLibraryId } from "../sketch/library";
import { BackupFileError } from "./BackupFileError";

export const APP_NAME = "Pencilday";

/** Replaces an unreadable sketch, so that its entry's text is kept. */
export const REPLACEMENT_SKETCH_ID = toLibraryId("writing");

/** The settings that a restore applies. The others belong to the phone. */
export const PORTABLE_SETTING_NAMES = ["reminderOn", "reminderTime", "sketchStyle", "language"];

/** The line between a file's last entry and its first sketch. */
export const SKETCHES_LINE = '],"sketches":[';

const FILE_PREFIX = '{"schemaVersion":';
// Neither pattern can match inside a JSON string, where a quote is escaped.
const EXPORTED_AT_PATTERN = /"exportedAt"\s*:\s*"([^"]+)"/;
const FILE_SUFFIX_PATTERN = /"settings"\s*:\s*\{[^{}]*\}[\s,]*\}\s*$/;
const EDGE_BYTE_COUNT = 512;

export function pickPortableSettings(settings) {
  return Object.fromEntries(PORTABLE_SETTING_NAMES.map((name) => [name, settings[name]]));
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupFileError("too_large", `${byteCount} bytes exceeds ${MAX_BACKUP_BYTES}`);
  }
}

/** The name differs from the automatic backup's, which would replace a copy in its directory. */
export function describeExportedFile(date) {
  return { name: `${APP_NAME} ${date}.json`, mimeType: "application/json", UTI: "public.json" };
}

export const findExportedAt = (text) => EXPORTED_AT_PATTERN.exec(text)?.[1] ?? null;

/** Returns whether `text`, however short, starts as the app starts a backup file. */
export const hasBackupPrefix = (text) => FILE_PREFIX.startsWith(text.slice(0, FILE_PREFIX.length));

export const hasBackupSuffix = (text) => FILE_SUFFIX_PATTERN.test(text.slice(-EDGE_BYTE_COUNT));

/**
 * Reads only the two ends of a ReadableFile. `exportedAt` is null if its start has none.
 * `isTruncated` is true for what an interrupted write leaves.
 */
export async function inspectBackupFile(file) {
  const readEdge = async (offset) =>
    new TextDecoder().decode(await file.readBytes(offset, EDGE_BYTE_COUNT));
  const head = await readEdge(0);
  const tail = await readEdge(Math.max(0, file.size - EDGE_BYTE_COUNT));
  // On Android, version 1 padded a file with spaces.
  const isPadded = tail.endsWith(" ".repeat(EDGE_BYTE_COUNT / 2));
  return {
    exportedAt: findExportedAt(head),
    isTruncated: hasBackupPrefix(head) && !hasBackupSuffix(tail) && !isPadded
  };
}
