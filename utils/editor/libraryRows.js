// The rows of the Library tab's list: `{ key, section }` or `{ key, tiles }`. A tile is
// `{ sketchId }`, with `label` and the `date` of its last use if it is one of the user's sketches.
import { splitIntoBatches } from "../common/batches";
import { searchLibrary, searchOwnSketches } from "../search/searchLibrary";
import { getLibrarySketch, isLibraryId, libraryItems, toLibraryId } from "../sketch/library";

export const TILES_PER_ROW = 4;

const toLibraryTile = (item) => ({ sketchId: toLibraryId(item.slug) });

/** Omits an id that is neither in the library nor in `ownSketches`. */
export function listTiles(sketchIds, ownSketches) {
  return sketchIds.flatMap((sketchId) =>
    getLibrarySketch(sketchId)
      ? [{ sketchId }]
      : ownSketches.filter((sketch) => sketch.sketchId === sketchId)
  );
}

function createTileRows(keyPrefix, tiles) {
  return splitIntoBatches(tiles, TILES_PER_ROW).map((rowTiles, index) => ({
    key: `${keyPrefix}-${index}`,
    tiles: rowTiles
  }));
}

export function createSection(section, tiles) {
  return [{ key: section, section }, ...createTileRows(section, tiles)];
}

/** Without a library drawing, "Recent" would only repeat the first row of "Yours". */
export function listRecentRows(recentEntries, ownSketches) {
  const sketchIds = [...new Set(recentEntries.map((entry) => entry.sketchId))];
  const tiles = listTiles(sketchIds, ownSketches).slice(0, TILES_PER_ROW);
  return tiles.some((tile) => isLibraryId(tile.sketchId)) ? createSection("recent", tiles) : [];
}

export function listCategoryRows() {
  const categories = [...new Set(libraryItems.map((item) => item.category))];
  return categories.flatMap((category) =>
    createSection(
      category,
      libraryItems.filter((item) => item.category === category).map(toLibraryTile)
    )
  );
}

export function listSearchRows(query, ownSketches, language) {
  return createTileRows("result", [
    ...searchOwnSketches(query, ownSketches),
    ...searchLibrary(query, libraryItems, language).map(toLibraryTile)
  ]);
}
