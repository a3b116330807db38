import { getDrawingName } from "../../search/drawingTerms";
import { libraryItems, toLibraryId } from "../../sketch/library";

// Accents are kept, because they can be all that separates two names.
export const toNameKey = (name) => name.normalize().toLowerCase();

/** Returns `{ sketchId, name }` for each library drawing. A repeated name is followed by its slug. */
export function listDrawingNames(language) {
  const usedKeys = new Set();
  return libraryItems.map(({ slug }) => {
    const name = getDrawingName(slug, language);
    const isRepeated = usedKeys.has(toNameKey(name));
    usedKeys.add(toNameKey(name));
    return { sketchId: toLibraryId(slug), name: isRepeated ? `${name} (${slug})` : name };
  });
}
