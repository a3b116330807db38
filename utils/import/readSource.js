import { BackupFileError } from "../backup/BackupFileError";
import { createMemoryFile, readText } from "../files/readableFile";
import { ImportError } from "./ImportError";
import { parseSource } from "./parseSource";
import { isZipArchive, listMembers, readMember } from "./zipArchive";

export const MAX_TEXT_BYTES = 100 * 1024 * 1024;

const HEAD_BYTE_COUNT = 64;
const UTF16_HEAD = /^(?:\xff\xfe|\xfe\xff|\0?(?:[ -~]\0){4})/;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1a]/g;
const MAX_CONTROL_CHARACTER_COUNT = 1;
const TEXT_MEMBER = /\.(?:json|csv|tsv|daylio)$/i;
const HIDDEN_MEMBER = /(?:^|\/)(?:__MACOSX\/|\.[^./])/;
// The main parts of Excel, OpenDocument and Numbers files.
const WORKBOOK_MEMBER = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
// An archive can hold other text, such as settings, beside the diary.
const UNRELATED_MEMBER_CODES = ["empty", "unknown_format", "no_date_column"];

export const isRefusal = (error) =>
  error instanceof ImportError || error instanceof BackupFileError;

function assertTextSize(byteCount) {
  if (byteCount > MAX_TEXT_BYTES) {
    throw new ImportError("too_large", `${byteCount} bytes of text exceed ${MAX_TEXT_BYTES}`);
  }
}

const createEncodingError = () => new ImportError("wrong_encoding", "the encoding is not UTF-8");

/** Throws if the first bytes of a file show that it is not UTF-8 text. */
function assertTextHead(firstBytes) {
  const head = String.fromCharCode(...firstBytes);
  if (head.startsWith("%PDF")) throw new ImportError("pdf", "the file is a PDF");
  if (head.startsWith("\xd0\xcf\x11\xe0"))
    throw new ImportError("workbook", "the file is an Office document");
  if (UTF16_HEAD.test(head)) throw createEncodingError();
  if (head.match(CONTROL_CHARACTER)?.length > MAX_CONTROL_CHARACTER_COUNT)
    throw new ImportError("unknown_format", "the file is binary");
  if (head.startsWith("{\\rtf")) throw new ImportError("unknown_format", "the file is rich text");
}

async function readTextSource(file, { timeZone, scheduler }) {
  const options = { ...scheduler.getRange(0, 0.2).taskOptions, isStrict: true };
  const text = await readText(file, options).catch((error) => {
    throw error.name === "TypeError" ? createEncodingError() : error;
  });
  return parseSource(text, { timeZone, scheduler: scheduler.getRange(0.2, 1) });
}

/** Joins the Sources of one format, such as the journals of Day One. An app's own format wins. */
function joinSources(sources, refusals) {
  const errors = refusals.filter(({ code }) => !UNRELATED_MEMBER_CODES.includes(code));
  const mainSource = sources.find(({ format }) => format !== "csv") ?? sources[0];
  if (!mainSource)
    throw errors[0] ?? new ImportError("no_diary_in_archive", "no member is a known diary");

  const joinedSources = mainSource.backup
    ? [mainSource]
    : sources.filter(({ format }) => format === mainSource.format);
  return {
    ...mainSource,
    records: joinedSources.flatMap(({ records }) => records ?? []),
    omittedFileCount: errors.length + sources.length - joinedSources.length
  };
}

async function readArchiveSource(file, { timeZone, scheduler }) {
  const allMembers = await listMembers(file, scheduler.getRange(0, 0));
  if (allMembers.some(({ name }) => WORKBOOK_MEMBER.test(name))) {
    throw new ImportError("workbook", "the archive is a spreadsheet workbook");
  }
  const members = allMembers.filter(
    ({ name }) => TEXT_MEMBER.test(name) && !HIDDEN_MEMBER.test(name)
  );
  assertTextSize(members.reduce((byteCount, { size }) => byteCount + size, 0));

  const sources = [];
  const refusals = [];
  for (const [index, member] of members.entries()) {
    const range = scheduler.getRange(index / members.length, (index + 1) / members.length);
    try {
      const memberFile = createMemoryFile(await readMember(file, member, range.getRange(0, 0.3)));
      sources.push(
        await readTextSource(memberFile, { timeZone, scheduler: range.getRange(0.3, 1) })
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusals.push(error);
    }
  }
  return joinSources(sources, refusals);
}

/**
 * Resolves to the Source in a ReadableFile. Rejects with an error for which isRefusal is true if the
 * content cannot be imported. `context.timeZone` applies to entries that have none of their own.
 */
export async function readSource(file, context) {
  const firstBytes = await file.readBytes(0, HEAD_BYTE_COUNT);
  if (isZipArchive(firstBytes)) return readArchiveSource(file, context);
  assertTextHead(firstBytes);
  assertTextSize(file.size);
  return readTextSource(file, context);
}
