// A ReadableFile is `{ name, size, readBytes(offset, length), close() }`. `readBytes` resolves to a
// Uint8Array, which is shorter than `length` at the end of the file.
import { throwIfAborted } from "../common/abort";
import { yieldToEventLoop } from "../common/batches";

const RANGE_BYTE_COUNT = 1024 * 1024;

/** Returns a ReadableFile of `content`, which is a Uint8Array or a string. */
export function createMemoryFile(content, name = "") {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close() {}
  };
}

/** Decodes `file` as UTF-8, one range in each task. With `isStrict`, an invalid byte rejects. */
export async function readText(file, { isStrict = false, onProgress, signal } = {}) {
  const decoder = new TextDecoder("utf-8", { fatal: isStrict });
  const parts = [];
  for (let offset = 0; offset < file.size; offset += RANGE_BYTE_COUNT) {
    throwIfAborted(signal);
    onProgress?.(offset / file.size);
    parts.push(decoder.decode(await file.readBytes(offset, RANGE_BYTE_COUNT), { stream: true }));
    if (file.size > RANGE_BYTE_COUNT) await yieldToEventLoop();
  }
  return [...parts, decoder.decode()].join("");
}

// Four bytes at a time, because Hermes interprets this loop.
function hasSameBytes(bytes, otherBytes) {
  if (bytes.length !== otherBytes.length) return false;
  const wordCount = Math.floor(bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  const otherWords = new Int32Array(otherBytes.buffer, otherBytes.byteOffset, wordCount);
  for (let index = 0; index < wordCount; index += 1) {
    if (words[index] !== otherWords[index]) return false;
  }
  return bytes.subarray(words.byteLength).join() === otherBytes.subarray(words.byteLength).join();
}

/**
 * Resolves to whether the content of `file` is exactly `asciiText`. It does not yield, because a
 * backup also runs in the background, where timers stop.
 */
export async function matchesText(file, asciiText) {
  if (file.size !== asciiText.length) return false;
  for (let offset = 0; offset < file.size; offset += RANGE_BYTE_COUNT) {
    const expectedBytes = new TextEncoder().encode(
      asciiText.slice(offset, offset + RANGE_BYTE_COUNT)
    );
    if (!hasSameBytes(await file.readBytes(offset, RANGE_BYTE_COUNT), expectedBytes)) return false;
  }
  return true;
}

/** Resolves to `readFile(file)`, and closes `file` either way. */
export async function readAndClose(file, readFile) {
  try {
    return await readFile(file);
  } finally {
    file.close();
  }
}
