// The rows of the Library tab's list: `{ key, title }` or `{ key, sketches }`.
import { splitIntoBatches } from "../common/batches";
import { getLibrarySketch, libraryItems, toLibrarySketch } from "../sketch/library";
import { searchLibrary } from "../search/searchLibrary";

export const TILES_PER_ROW = 4;

function createTileRows(keyPrefix, sketches) {
  return splitIntoBatches(sketches, TILES_PER_ROW).map((rowSketches, index) => ({
    key: `${keyPrefix}-${index}`,
    sketches: rowSketches
  }));
}

function createSection(title, sketches) {
  return sketches.length > 0 ? [{ key: title, title }, ...createTileRows(title, sketches)] : [];
}

export function listBrowseRows(recentSketchIds) {
  const categories = [...new Set(libraryItems.map((item) => item.category))];
  return [
    ...createSection("Recent", recentSketchIds.map(getLibrarySketch).filter(Boolean)),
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
