import { MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT, STROKE_WIDTHS } from "../../../constants/limits";
import { GRAPHITE } from "../../../constants/pencils";
import { simplifyPolyline } from "../../sketch/geometry";
import { isValidSvgPath, toSvgPath } from "../../sketch/svgPath";
import { findStandardMood } from "../moodLabels";
import { hasDate, parseDate } from "../parseDate";
import { createRecord, locateInstant, toList, toText } from "../records";

const APPLE_EPOCH_MS = Date.UTC(2001, 0, 1);
const CANVAS_SIZE = 342;
// In canvas units.
const SIMPLIFY_TOLERANCE = 0.4;

const isPoint = (point) => Number.isFinite(point[0]) && Number.isFinite(point[1]);
// A finger can leave the canvas.
const toUnit = (value) => Math.round(Math.min(1, Math.max(0, value / CANVAS_SIZE)) * 1000) / 1000;

/** Returns the items of a base64 JSON array, or null if it is unreadable. */
function decodeList(base64) {
  try {
    return base64 ? toList(JSON.parse(atob(base64))) : [];
  } catch {
    return null;
  }
}

function convertPoints(points, tolerance = SIMPLIFY_TOLERANCE) {
  const simplifiedPoints = simplifyPolyline(points, tolerance);
  return simplifiedPoints.length > MAX_STROKE_POINT_COUNT
    ? convertPoints(simplifiedPoints, tolerance * 2)
    : simplifiedPoints.map((point) => [toUnit(point[0]), toUnit(point[1])]);
}

/** Returns `{ drawing, isComplete }`. `drawing` is null if there are no strokes. */
function parseDrawing(drawingData) {
  const paths = decodeList(drawingData);
  const polylines = toList(paths)
    .map((path) =>
      toList(path.points)
        .filter(isPoint)
        .slice(0, path.isDot ? 1 : undefined)
    )
    .filter((points) => points.length > 0)
    .map((points) => convertPoints(points));
  if (polylines.length === 0) return { drawing: null, isComplete: paths?.length === 0 };

  const strokes = polylines
    .slice(-MAX_STROKE_COUNT)
    .map((points) => ({ points, width: STROKE_WIDTHS.medium, color: GRAPHITE }));
  // Strokes beyond the limit become the path under the others, as when drawing on a library sketch.
  const overflowPath = polylines.slice(0, -MAX_STROKE_COUNT).map(toSvgPath).join("");
  const svgPath = isValidSvgPath(overflowPath) ? overflowPath : null;
  return { drawing: { strokes, svgPath }, isComplete: overflowPath === "" || svgPath !== null };
}

export const joodle = {
  name: "joodle",

  findItems(json) {
    const isEntry = (item) =>
      (typeof item?.body === "string" || item?.drawingData) &&
      (item.dateString || typeof item.createdAt === "number");
    return Array.isArray(json) && json.some(isEntry) ? json : null;
  },

  parseItem(entry, { timeZone }) {
    const statedDate = parseDate(entry.dateString);
    const timestamp = APPLE_EPOCH_MS + Number.parseFloat(entry.createdAt) * 1000;
    const { drawing, isComplete } = parseDrawing(entry.drawingData);
    const extraDrawingCount = decodeList(entry.extraDoodlesData)?.length ?? 1;
    const mood = findStandardMood(toText(entry.mood));
    return createRecord({
      ...(hasDate(statedDate) ? statedDate : locateInstant(timestamp, timeZone)),
      sortKey: timestamp || 0,
      text: entry.body,
      mood,
      moodLabel: mood ? "" : entry.mood,
      drawing,
      omittedDrawingCount: extraDrawingCount + (isComplete ? 0 : 1)
    });
  }
};
