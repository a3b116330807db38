// The rows of the Library tab's list: `{ key, section }` or `{ key, sketches }`.
import { splitIntoBatches } from "../common/batches";
import { searchLibrary } from "../search/searchLibrary";
import { getLibrarySketch, libraryItems, toLibrarySketch } from "../sketch/library";

export const TILES_PER_ROW = 4;

function createTileRows(keyPrefix, sketches) {
  return splitIntoBatches(sketches, TILES_PER_ROW).map((rowSketches, index) => ({
    key: `${keyPrefix}-${index}`,
    sketches: rowSketches
  }));
}

function createSection(section, sketches) {
  return sketches.length > 0
    ? [{ key: section, section }, ...createTileRows(section, sketches)]
    : [];
}

export function listBrowseRows(recentSketchIds) {
  const categories = [...new Set(libraryItems.map((item) => item.category))];
  return [
    ...createSection("recent", recentSketchIds.map(getLibrarySketch).filter(Boolean)),
    ...categories.flatMap((category) =>
      createSection(
        category,
        libraryItems.filter((item) => item.category === category).map(toLibrarySketch)
      )
    )
  ];
}

export function listSearchRows(query) {
  return createTileRows("result", searchLibrary(query, libraryItems).map(toLibrarySketch));
}
