import { readFileSync } from "node:fs";

const ARTWORK_URL = new URL("../../artwork/", import.meta.url);

function readJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, ARTWORK_URL), "utf8"));
}

/**
 * Returns the library drawings in display order, as {slug, name, category, tags}.
 * `category` is the name of a directory in artwork/; the app translates it to a title.
 */
export function readCatalog() {
  return readJson("categories.json").flatMap((category) =>
    readJson(`${category}/catalog.json`).map(({ slug, name, tags }) => ({
      slug,
      name,
      category,
      tags
    }))
  );
}
