/**
 * Returns `{ sketchId, source, label, date }` for each user sketch in `entries`, where `date` is its
 * last use. `entries` are month entries, newest first, and the result keeps their order.
 */
export function listOwnSketches(entries) {
  const sketchesById = new Map();
  for (const { sketchId, sketchSource, sketchLabel = "", date } of entries) {
    if (sketchSource && !sketchesById.has(sketchId)) {
      sketchesById.set(sketchId, { sketchId, source: sketchSource, label: sketchLabel, date });
    }
  }
  return [...sketchesById.values()];
}
