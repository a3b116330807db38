import { fitPicture } from "../../src/pencil/picture.js";
import { simplifyPolylines } from "../art/simplify-polylines.js";
import { loadColoredArt } from "../colors/load-colored-art.js";
import { readColorings } from "../colors/read-colorings.js";
import { readSubjects } from "../subjects/read-subjects.js";
import { isSymmetric } from "./is-symmetric.js";

// Drawings are stored with integer coordinates, which are compact and fast to parse.
const STORAGE_BOX = { left: 0, top: 0, width: 2000, height: 2000 };
const STROKE_TOLERANCE = 2;
const RING_TOLERANCE = 5;

function packPolylines(polylines, tolerance) {
  return simplifyPolylines(polylines, tolerance).map((points) => points.flat().map(Math.round));
}

function buildDrawing(artId, coloring) {
  const { polylines, fills } = fitPicture(loadColoredArt(artId, coloring), STORAGE_BOX);
  return {
    strokes: packPolylines(polylines, STROKE_TOLERANCE),
    fills: fills.map(({ colors, rings }) => ({
      colors,
      rings: packPolylines(rings, RING_TOLERANCE)
    })),
    isMirrorable: !coloring?.flags.includes("no-mirror") && !isSymmetric(polylines)
  };
}

/** Builds the rows of the subjects table from the artwork, the art packages and the colorings. */
export function buildDrawings() {
  const colorings = readColorings();
  const subjects = readSubjects().map(({ name, drawnArtIds }) => ({
    name,
    drawings: drawnArtIds.map((artId) => buildDrawing(artId, colorings.get(artId))),
    isQuiet: drawnArtIds.some((artId) => colorings.get(artId)?.flags.includes("quiet"))
  }));
  return { subjects };
}
