import { getDrawingName } from "../search/drawingTerms";

/** Returns the name of `sketch`. Only a library drawing's is translated. */
export function getSketchLabel({ id, source, label }, language) {
  return source === "library" ? getDrawingName(id.split(":")[1], language) : label;
}
