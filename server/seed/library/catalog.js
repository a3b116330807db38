import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const ARTWORK_URL = new URL("../../artwork/", import.meta.url);

function readJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, ARTWORK_URL), "utf8"));
}

/** Returns the library drawings in display order, as {slug, name, category, tags, filePath}. */
export function readCatalog() {
  return readJson("categories.json").flatMap(({ directory, name: category }) =>
    readJson(`${directory}/catalog.json`).map(({ slug, name, tags }) => ({
      slug,
      name,
      category,
      tags,
      filePath: fileURLToPath(new URL(`${directory}/${slug}.svg`, ARTWORK_URL))
    }))
  );
}
