import libraryItems from "../../assets/library.json";

const LIBRARY_ID_PREFIX = "lib:";

export { libraryItems };

export const toLibraryId = (slug) => LIBRARY_ID_PREFIX + slug;
export const isLibraryId = (sketchId) => sketchId.startsWith(LIBRARY_ID_PREFIX);

const sketchesById = new Map(
  libraryItems.map(({ slug, name, svgPath, fills }) => {
    const id = toLibraryId(slug);
    return [id, { id, source: "library", label: name, strokes: null, svgPath, fills }];
  })
);

/** Returns the library Sketch for a "lib:<slug>" id, or null if there is none. */
export function getLibrarySketch(sketchId) {
  return sketchesById.get(sketchId) ?? null;
}

export function toLibrarySketch(libraryItem) {
  return getLibrarySketch(toLibraryId(libraryItem.slug));
}
