// Random access to a ZIP archive (PKWARE's APPNOTE, section 4.3) in a ReadableFile. fflate inflates,
// but its own readers need every byte of the archive, and those that seek need browser streams.
import { Inflate } from "fflate";
import { ImportError } from "./ImportError";

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
// About 200,000 members.
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;
const STORED = 0;
const DEFLATED = 8;
const RANGE_BYTE_COUNT = 16 * 1024;

const createDamageError = (detail) => new ImportError("damaged_archive", detail);

/** Reads an unsigned little-endian integer of `byteCount` bytes. */
function readInteger(bytes, offset, byteCount) {
  if (offset + byteCount > bytes.length) throw createDamageError("a header is truncated");
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1)
    value = value * 256 + bytes[offset + index];
  return value;
}

function hasSignature(bytes, offset, { signature }) {
  return offset >= 0 && offset + 4 <= bytes.length && readInteger(bytes, offset, 4) === signature;
}

export function isZipArchive(firstBytes) {
  return hasSignature(firstBytes, 0, LOCAL_HEADER) || hasSignature(firstBytes, 0, END_RECORD);
}

async function locateDirectory(file) {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tail = await file.readBytes(Math.max(0, file.size - maxTailLength), maxTailLength);
  let endOffset = tail.length - END_RECORD.length;
  while (endOffset >= 0 && !hasSignature(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw createDamageError("the central directory is missing");

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasSignature(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      size: readInteger(tail, endOffset + 12, 4),
      offset: readInteger(tail, endOffset + 16, 4)
    };
  }
  const record = await readRange(
    file,
    readInteger(tail, locatorOffset + 8, 8),
    ZIP64_END_RECORD_LENGTH
  );
  return { size: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
}

function readRange(file, offset, length) {
  if (offset + length > file.size) {
    throw createDamageError(`offset ${offset + length} is past the file's size ${file.size}`);
  }
  return file.readBytes(offset, length);
}

/** Replaces each placeholder in `values` with the next number of the ZIP64 extra field. */
function resolveZip64Values(values, extraFields) {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let fieldOffset = 0;
  while (readInteger(extraFields, fieldOffset, 2) !== ZIP64_FIELD_ID) {
    fieldOffset += 4 + readInteger(extraFields, fieldOffset + 2, 2);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER
      ? readInteger(extraFields, fieldOffset + 4 + 8 * valueIndex++, 8)
      : value
  );
}

function parseCentralHeader(header) {
  if (!hasSignature(header, 0, CENTRAL_HEADER))
    throw createDamageError("a header has no signature");
  const nameEnd = CENTRAL_HEADER.length + readInteger(header, 28, 2);
  const extraEnd = nameEnd + readInteger(header, 30, 2);
  const [size, compressedSize, offset] = resolveZip64Values(
    [readInteger(header, 24, 4), readInteger(header, 20, 4), readInteger(header, 42, 4)],
    header.subarray(nameEnd, extraEnd)
  );
  const member = {
    name: new TextDecoder().decode(header.subarray(CENTRAL_HEADER.length, nameEnd)),
    isEncrypted: Boolean(readInteger(header, 8, 2) & ENCRYPTED_FLAG),
    method: readInteger(header, 10, 2),
    size,
    compressedSize,
    offset
  };
  return { member, headerLength: extraEnd + readInteger(header, 32, 2) };
}

/** Resolves to the members of the archive, each with its `name` and inflated `size`. */
export async function listMembers(file, scheduler) {
  const { offset, size } = await locateDirectory(file);
  if (size > MAX_DIRECTORY_BYTES) {
    throw createDamageError(
      `the central directory has ${size} bytes, above ${MAX_DIRECTORY_BYTES}`
    );
  }
  const directory = await readRange(file, offset, size);
  const members = [];
  for (let position = 0; position < size;) {
    await scheduler.yieldIfDue(position / size);
    const { member, headerLength } = parseCentralHeader(directory.subarray(position));
    members.push(member);
    position += headerLength;
  }
  return members;
}

/** Resolves to the bytes of `member`. Rejects as soon as they exceed its declared size. */
export async function readMember(file, member, scheduler) {
  const { name, method, size, compressedSize } = member;
  if (member.isEncrypted) throw new ImportError("encrypted_archive", `${name} is encrypted`);
  if (method !== STORED && method !== DEFLATED) {
    throw new ImportError("unsupported_archive", `${name} has compression method ${method}`);
  }
  const header = await readRange(file, member.offset, LOCAL_HEADER.length);
  const dataOffset =
    member.offset + LOCAL_HEADER.length + readInteger(header, 26, 2) + readInteger(header, 28, 2);

  const bytes = new Uint8Array(size);
  let byteCount = 0;
  function appendBytes(part) {
    bytes.set(part, byteCount);
    byteCount += part.length;
  }
  const decoder = method === DEFLATED ? new Inflate(appendBytes) : { push: appendBytes };

  for (let position = 0; position < compressedSize; position += RANGE_BYTE_COUNT) {
    await scheduler.yieldIfDue(position / compressedSize);
    const length = Math.min(RANGE_BYTE_COUNT, compressedSize - position);
    const range = await readRange(file, dataOffset + position, length);
    try {
      decoder.push(range, position + length === compressedSize);
    } catch (error) {
      throw createDamageError(`${name} does not inflate to ${size} bytes: ${error.message}`);
    }
  }
  if (byteCount !== size) throw createDamageError(`${name} has ${byteCount} of ${size} bytes`);
  return bytes;
}
