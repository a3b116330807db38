import simplify from "simplify-js";
import { fitPolylines } from "../../src/pencil/geometry.js";
import { loadArt } from "../art/load-art.js";
import { readSubjects } from "../subjects/read-subjects.js";

// Drawings are stored with integer coordinates, which are compact and fast to parse.
const STORAGE_BOX = { left: 0, top: 0, width: 2000, height: 2000 };
const STORAGE_TOLERANCE = 2;

function loadDrawing(artId) {
  return fitPolylines(loadArt(artId), STORAGE_BOX).map((polyline) => {
    const points = polyline.map(([x, y]) => ({ x: Math.round(x), y: Math.round(y) }));
    return simplify(points, STORAGE_TOLERANCE, /* highQuality */ true).flatMap(({ x, y }) => [
      x,
      y
    ]);
  });
}

/** Builds the rows of the subjects table from the artwork and the art packages. */
export function buildDrawings() {
  const subjects = readSubjects().map(({ name, artIds }) => ({
    name,
    drawings: artIds.map(loadDrawing)
  }));
  return { subjects };
}
