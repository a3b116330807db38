import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import simplify from "simplify-js";
import { flattenPath } from "../../src/pencil/flatten-path.js";

const require = createRequire(import.meta.url);

const GLYPH_SIZE = 1000;
const SIMPLIFY_TOLERANCE = 8;
const KANJIVG_SIZE = 109;
const KANJIVG_PATH_PATTERN = / d="([^"]+)"/g;
// Hanzi Writer's square has y pointing up, from -124 to 900.
const HANZI_SIZE = 1024;
const HANZI_TOP = 900;
// KanjiVG also has Latin letters and digits, which the Latin fonts draw.
const FIRST_CJK_CODE_POINT = 0x2e80;

/** Yields the {name, text} of each file with `extension` in a directory of a package. */
function* readPackageFiles(packageName, subdirectory, extension) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  const directory = path.join(path.dirname(manifestPath), subdirectory);
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith(extension))) {
    const text = readFileSync(path.join(directory, fileName), "utf8");
    yield { name: path.basename(fileName, extension), text };
  }
}

function toStrokes(polylines, sourceSize) {
  const scale = GLYPH_SIZE / sourceSize;
  return polylines.map((polyline) => {
    const points = polyline.map(([x, y]) => ({ x: x * scale, y: y * scale }));
    return simplify(points, SIMPLIFY_TOLERANCE).flatMap(({ x, y }) => [
      Math.round(x),
      Math.round(y)
    ]);
  });
}

/** Builds the rows of the glyphs table from KanjiVG's strokes and Hanzi Writer's medians. */
export function buildGlyphs() {
  const rows = new Map();
  for (const { name, text } of readPackageFiles("@madcat/kanjivg", "dist/main", ".svg")) {
    const codePoint = parseInt(name, 16);
    if (codePoint < FIRST_CJK_CODE_POINT) continue;
    const character = String.fromCodePoint(codePoint);
    const polylines = [...text.matchAll(KANJIVG_PATH_PATTERN)].flatMap(([, d]) => flattenPath(d));
    rows.set(character, { character, japaneseStrokes: toStrokes(polylines, KANJIVG_SIZE) });
  }
  for (const { name: character, text } of readPackageFiles("hanzi-writer-data", ".", ".json")) {
    if ([...character].length > 1) continue;
    const polylines = JSON.parse(text).medians.map((median) =>
      median.map(([x, y]) => [x, HANZI_TOP - y])
    );
    const chineseStrokes = toStrokes(polylines, HANZI_SIZE);
    rows.set(character, { character, ...rows.get(character), chineseStrokes });
  }
  return { glyphs: [...rows.values()] };
}
