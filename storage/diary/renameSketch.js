import { splitIntoBatches } from "../../utils/common/batches";
import { labelSchema } from "../../utils/diary/schemas";
import { encodeRecords } from "../keyValue/encoding";
import { planNameChanges } from "./changes/sketchChanges";
import { listEntries } from "./monthRecord";
import { addSketchFields } from "./records";
import { markEntriesChanged } from "./stateOperations";

const MONTH_BATCH_SIZE = 12;

/**
 * Sets the label of a finger drawing, and its copy in every entry that uses the drawing. Those
 * records can exceed one journal, so they are written one by one. Each is valid with either label,
 * and repeating the call completes an interrupted one.
 */
export async function renameSketch(connection, sketchId, label) {
  const { store, reader } = connection;
  const { keys } = reader;
  const record = (await reader.readSketchRecords([sketchId])).get(sketchId);
  if (record?.sketch?.source !== "drawn") {
    throw new Error(`sketchId ${sketchId} is not a stored finger drawing`);
  }
  const sketch = { ...record.sketch, label: labelSchema.parse(label) };
  const usesSketch = (entry) => entry.sketchId === sketchId;
  const relabelEntry = (entry) => (usesSketch(entry) ? addSketchFields(entry, sketch) : entry);

  const deviceState = markEntriesChanged(connection.state.deviceState);
  const records = [[keys.deviceState, deviceState]];
  const dates = [];
  for (const months of splitIntoBatches(reader.getMonths(), MONTH_BATCH_SIZE)) {
    const monthRecords = await reader.readMonths(months);
    dates.push(
      ...listEntries(monthRecords)
        .filter(usesSketch)
        .map((entry) => entry.date)
    );
    for (const [month, monthRecord] of monthRecords) {
      if (!monthRecord.entries.some(usesSketch)) continue;
      const entries = monthRecord.entries.map(relabelEntry);
      records.push([keys.getMonthKey(month), { ...monthRecord, entries }]);
    }
  }
  records.push(...(await planNameChanges(reader, [record.sketch], [sketch])));
  records.push([keys.getSketchKey(sketchId), { ...record, sketch }]);

  try {
    await store.write(encodeRecords(records));
  } finally {
    reader.clearCache();
    connection.setState(
      { deviceState },
      { dates, sketchIds: [sketchId], changesOwnSketches: true, changesSketchNames: true }
    );
  }
}
