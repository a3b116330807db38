import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

const require = createRequire(import.meta.url);
const ARTWORK_DIRECTORY = fileURLToPath(new URL("../../artwork", import.meta.url));
const ART_ID_PATTERN = /^(?<source>[a-z]+):(?<name>[A-Za-z0-9-]+)$/;

const artworkPathsBySlug = new Map(
  readdirSync(ARTWORK_DIRECTORY, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(".svg"))
    .map((relativePath) => [path.basename(relativePath, ".svg"), relativePath])
);

function readOwnSvg(slug) {
  const relativePath = artworkPathsBySlug.get(slug);
  if (!relativePath) throw new Error(`No ${slug}.svg under ${ARTWORK_DIRECTORY}`);
  return readFileSync(path.join(ARTWORK_DIRECTORY, relativePath), "utf8");
}

export function readPackageFile(specifier) {
  return readFileSync(require.resolve(specifier), "utf8");
}

function readIconifySvg(packageName, iconName) {
  const icon = require(`${packageName}/icons.json`).icons[iconName];
  if (!icon) throw new Error(`No icon ${iconName} in ${packageName}`);
  return `<svg xmlns="http://www.w3.org/2000/svg">${icon.body}</svg>`;
}

const SVG_READERS = new Map([
  ["own", readOwnSvg],
  ["openmoji", (hexcode) => readPackageFile(`openmoji/black/svg/${hexcode}.svg`)],
  ["hugeicons", (name) => readIconifySvg("@iconify-json/hugeicons", name)],
  ["iconpark", (name) => readIconifySvg("@iconify-json/icon-park-outline", name)],
  ["lucide", (name) => readPackageFile(`lucide-static/icons/${name}.svg`)],
  ["lab", (name) => readPackageFile(`@lucide/lab/icons/${name}.svg`)],
  ["tabler", (name) => readPackageFile(`@tabler/icons/outline/${name}.svg`)]
]);

/** Returns the SVG text of `artId` (`<source>:<name>`). Throws if the source or name is unknown. */
export function readArtSvg(artId) {
  const { source, name } = ART_ID_PATTERN.exec(artId)?.groups ?? {};
  const readSvg = SVG_READERS.get(source);
  if (!readSvg) {
    const sources = [...SVG_READERS.keys()].join(", ");
    throw new Error(`Invalid art id "${artId}": expected <source>:<name>, source in ${sources}`);
  }
  try {
    return readSvg(name);
  } catch (cause) {
    throw new Error(`Cannot read art id "${artId}"`, { cause });
  }
}
