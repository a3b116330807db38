// A Day is `{ entry, sketch }`. `sketch` is null if it is unreadable.

export function isEditedLater(entry, otherEntry) {
  return Date.parse(entry.updatedAt) > Date.parse(otherEntry.updatedAt);
}

/** Compares what the user wrote in two entries. */
export function hasSameFields(entry, otherEntry) {
  return ["text", "mood", "note"].every((name) => entry[name] === otherEntry[name]);
}

function serializeDrawing({ label, svgPath, strokes, fills }) {
  return JSON.stringify([
    label,
    svgPath,
    strokes?.map(({ points, width, color }) => [points, width, color]),
    fills?.map((fill) => [fill.color, fill.svgPath])
  ]);
}

/** Compares two sketches by their content. Their ids and timestamps can differ. */
export function isSameSketch(sketch, otherSketch) {
  if (!sketch || !otherSketch) return false;
  if (sketch.source === "library") return sketch.id === otherSketch.id;
  return serializeDrawing(sketch) === serializeDrawing(otherSketch);
}

export function isSameDay(day, otherDay) {
  return hasSameFields(day.entry, otherDay.entry) && isSameSketch(day.sketch, otherDay.sketch);
}
