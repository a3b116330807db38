// Stored values as the first release wrote them.
import { readFileSync } from "node:fs";

export const encodeVersion1 = (record) => JSON.stringify({ schemaVersion: 1, ...record });

/** Returns the frozen version 1 diary, which is generation 1, as a Map from key to value. */
export function readVersion1Fixture() {
  const text = readFileSync(require.resolve("../../fixtures/version-1/storage.json"), "utf8");
  return new Map(Object.entries(JSON.parse(text)));
}

/** Returns the values of a version 1 diary with `entries` and `sketches`, none of them shared. */
export function createVersion1Values({ entries, sketches }) {
  const months = [...new Set(entries.map((entry) => entry.date.slice(0, 7)))];
  const oldEntries = entries.map(({ mood, note, ...entry }) => entry);
  const toOldSketch = ({ fills, strokes, ...sketch }) => ({
    ...sketch,
    strokes: strokes?.map(({ color, ...stroke }) => stroke) ?? null
  });
  const records = [
    ["root", { generation: 1, hasStaleKeys: false }],
    ["1:index", { months }],
    ...months.map((month) => [
      `1:month:${month}`,
      { entries: oldEntries.filter((entry) => entry.date.startsWith(month)) }
    ]),
    ...sketches.map((sketch) => [
      `1:sketch:${sketch.id}`,
      { sketch: toOldSketch(sketch), referenceCount: 1 }
    ])
  ];
  return new Map(records.map(([name, record]) => [`pencilday:${name}`, encodeVersion1(record)]));
}
