import { Zip, ZipDeflate, strToU8 } from "fflate";
import { createDefaultEnvironment } from "../../scripts/import/defaultEnvironment";
import { createMemoryFile } from "../../utils/files/readableFile";
import { prepareImport } from "../../utils/import/prepareImport";
import { MAX_TEXT_BYTES } from "../../utils/import/readSource";
import { createArchive, importContent } from "./support/importHarness";

const JOURNAL = JSON.stringify({
  entries: [{ creationDate: "2023-07-04T12:00:00Z", text: "Roof" }]
});
const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const FIELD_OFFSETS = { flags: 8, method: 10, size: 24, extraLength: 30, localOffset: 42 };
const END_RECORD_LENGTH = 22;

/** Returns an archive of JOURNAL after `editHeader(centralHeader)`. */
function createEditedArchive(editHeader) {
  const archive = Buffer.from(createArchive({ "Journal.json": JOURNAL }));
  editHeader(archive.subarray(archive.indexOf(CENTRAL_HEADER_SIGNATURE)));
  return archive;
}

/** Returns an archive of JOURNAL whose offsets are all in ZIP64 records. */
function createZip64Archive() {
  const extraField = Buffer.from("010008000000000000000000", "hex");
  const archive = createEditedArchive((header) => {
    header.writeUInt16LE(extraField.length, FIELD_OFFSETS.extraLength);
    header.writeUInt32LE(0xffffffff, FIELD_OFFSETS.localOffset);
  });
  const body = Buffer.concat([archive.subarray(0, -END_RECORD_LENGTH), extraField]);
  const directoryOffset = body.indexOf(CENTRAL_HEADER_SIGNATURE);
  const record = Buffer.alloc(56);
  record.write("PK\x06\x06");
  record.writeUInt32LE(body.length - directoryOffset, 40);
  record.writeUInt32LE(directoryOffset, 48);
  const locator = Buffer.alloc(20);
  locator.write("PK\x06\x07");
  locator.writeUInt32LE(body.length, 8);
  return Buffer.concat([
    body,
    record,
    locator,
    archive.subarray(-END_RECORD_LENGTH).fill(0xff, 8, 20)
  ]);
}

test("only the text of an archive is read", async () => {
  const file = createMemoryFile(
    createArchive({ "Journal.json": JOURNAL, "photos/a.jpeg": new Uint8Array(3e6) }, { level: 0 })
  );
  const readBytes = jest.spyOn(file, "readBytes");
  await prepareImport(file, createDefaultEnvironment());
  expect(
    readBytes.mock.calls.reduce((byteCount, [, length]) => byteCount + length, 0)
  ).toBeLessThan(70000);
});

test("an archive with data descriptors is read", async () => {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const member = new ZipDeflate("Journal.json");
  archive.add(member);
  member.push(strToU8(JOURNAL), true);
  archive.end();
  expect((await importContent(Buffer.concat(chunks))).dates).toEqual(["2023-07-04"]);
});

test("a ZIP64 archive is read", async () => {
  expect((await importContent(createZip64Archive())).dates).toEqual(["2023-07-04"]);
});

test("a damaged journal is reported and does not block the others", async () => {
  const { dates, omissions } = await importContent(
    createArchive({ "A.json": JOURNAL.slice(0, 40), "B.json": JOURNAL })
  );
  expect([dates, omissions.file]).toEqual([["2023-07-04"], 1]);
});

test.each([
  [
    "too_large",
    "declares too much text",
    (header) => header.writeUInt32LE(MAX_TEXT_BYTES + 1, FIELD_OFFSETS.size)
  ],
  [
    "damaged_archive",
    "inflates beyond its declared size",
    (header) => header.writeUInt32LE(10, FIELD_OFFSETS.size)
  ],
  [
    "damaged_archive",
    "points past its end",
    (header) => header.writeUInt32LE(1e6, FIELD_OFFSETS.localOffset)
  ],
  ["encrypted_archive", "has a password", (header) => header.writeUInt16LE(1, FIELD_OFFSETS.flags)],
  ["unsupported_archive", "uses LZMA", (header) => header.writeUInt16LE(14, FIELD_OFFSETS.method)]
])("the refusal is %s if the archive %s", async (code, _, editHeader) => {
  await expect(importContent(createEditedArchive(editHeader))).rejects.toMatchObject({ code });
});
