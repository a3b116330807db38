import { isLibraryId } from "../sketch/library";
import { getDrawingName, listDrawingTerms } from "./drawingTerms";

const getSlug = (libraryId) => libraryId.split(":")[1];

/** Returns the name of a stored entry's sketch in `language`, or "", without reading the sketch. */
export function getSketchName({ sketchId, sketchLabel }, language) {
  return (isLibraryId(sketchId) ? getDrawingName(getSlug(sketchId), language) : sketchLabel) ?? "";
}

export function listSketchTags(sketchId, language) {
  return isLibraryId(sketchId) ? listDrawingTerms(getSlug(sketchId), language).slice(1) : [];
}
