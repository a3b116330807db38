import { writeFileSync } from "node:fs";
import { buildLibrary } from "../seed/library/build-library.js";
import { readCatalog } from "../seed/library/catalog.js";

const catalog = readCatalog();
const libraryText = buildLibrary(catalog);
writeFileSync(new URL("../../assets/library.json", import.meta.url), libraryText);
console.log(
  `Wrote assets/library.json: ${catalog.length} drawings, ${Buffer.byteLength(libraryText)} bytes`
);
