import hersheyText from "hersheytext";
import { flattenPath } from "../pencil/flatten-path.js";
import {
  getBounds,
  getDistance,
  getLength,
  interpolatePoint,
  transformPolylines
} from "../pencil/geometry.js";

// Lengths are in font units: 1,000 to the em, with the baseline at 0 and y pointing down.
const MARK_GAP = 70;
const COMBINING_MARK_TRANSFORM = "translate(-200 -500)";
const MAX_DOT_LENGTH = 250;
const MIN_SMOOTH_COSINE = 0.2;
const MAX_CORNER_CUT = 40;

// Diacritics, drawn around the origin. The fonts have few, and misplace some of those.
const MARKS_ABOVE = new Map([
  ["\u0300", "M-50 -100L30 0"],
  ["\u0301", "M-30 0L70 -100"],
  ["\u0302", "M-80 0L10 -90L80 0"],
  ["\u0303", "M-100 -10Q-50 -90 0 -40T100 -70"],
  ["\u0304", "M-90 -20H90"],
  ["\u0306", "M-80 -90Q0 70 90 -90"],
  ["\u0307", "M-8 -10L8 -30"],
  ["\u0308", "M-68 -10L-52 -30M52 -10L68 -30"],
  ["\u0309", "M-40 -100Q90 -110 0 0"],
  ["\u030a", "M0 0A45 45 0 1 1 1 0"],
  ["\u030b", "M-80 0L-10 -100M30 0L100 -100"],
  ["\u030c", "M-70 -90L0 0L90 -90"],
  ["\u031b", "M70 90Q160 70 140 0"]
]);
const MARKS_BELOW = new Map([
  ["\u0323", "M-8 110L8 90"],
  ["\u0326", "M10 70L-30 170"],
  ["\u0327", "M0 10L-15 70Q90 130 -50 170"],
  ["\u0328", "M90 10Q-40 170 110 150"],
  ["\u0331", "M-90 100H90"]
]);

// Latin letters that have no canonical decomposition and no glyph.
const STROKED_LETTERS = new Map(
  Object.entries({
    ł: "l",
    Ł: "L",
    đ: "d",
    Đ: "D",
    ð: "d",
    ħ: "h",
    Ħ: "H",
    Ð: "D",
    ŧ: "t",
    Ŧ: "T",
    ɨ: "i",
    ʉ: "u"
  })
);

/** Rounds the vertices of a glyph's polygonal curves (Chaikin), keeping sharp corners. */
function smoothPolyline(polyline) {
  return polyline.flatMap((point, index) => {
    const previous = polyline[index - 1];
    const next = polyline[index + 1];
    if (!previous || !next) return [point];
    const dotProduct =
      (point[0] - previous[0]) * (next[0] - point[0]) +
      (point[1] - previous[1]) * (next[1] - point[1]);
    const cosine = dotProduct / (getDistance(previous, point) * getDistance(point, next));
    // The cosine is NaN at a repeated point.
    if (Number.isNaN(cosine) || cosine < MIN_SMOOTH_COSINE) return [point];
    return [previous, next].map((neighbor) =>
      interpolatePoint(
        point,
        neighbor,
        Math.min(0.25, MAX_CORNER_CUT / getDistance(point, neighbor))
      )
    );
  });
}

/** Returns `glyph` with a mark at the position that `getOrigin` derives from its bounds. */
function addMark(glyph, pathData, getOrigin) {
  const [offsetX, offsetY] = getOrigin(getBounds(glyph.polylines));
  const mark = transformPolylines(flattenPath(pathData), { offsetX, offsetY });
  return { ...glyph, polylines: [...glyph.polylines, ...mark] };
}

/** Returns `glyph` with `mark`, or unchanged if the mark has no drawing. */
function addDiacritic(glyph, mark) {
  if (MARKS_ABOVE.has(mark)) {
    return addMark(glyph, MARKS_ABOVE.get(mark), ({ left, top, width }) => [
      left + width * 0.6,
      top - MARK_GAP
    ]);
  }
  if (MARKS_BELOW.has(mark)) {
    return addMark(glyph, MARKS_BELOW.get(mark), ({ left, width }) => [left + width * 0.4, 0]);
  }
  return glyph;
}

/** Returns a mark that has no precomposed form, placed over the preceding letter: Yoruba "ọ̀". */
function createCombiningGlyph(mark) {
  return { polylines: flattenPath(MARKS_ABOVE.get(mark), COMBINING_MARK_TRANSFORM), width: 0 };
}

/** A single-stroke font of hersheytext, extended to the Latin letters with diacritics. */
export class Font {
  #glyphs = new Map();

  /** `replacementPaths` maps a character to path data, with y pointing up, that replaces its glyph. */
  constructor(fontName, replacementPaths = {}) {
    const sourceGlyphs = hersheyText.getFontData(fontName).chars;
    for (const [character, { d, width }] of Object.entries(sourceGlyphs)) {
      const polylines = flattenPath(replacementPaths[character] ?? d ?? "", "scale(1 -1)");
      if (polylines.length === 0) continue;
      this.#glyphs.set(character, { polylines: polylines.map(smoothPolyline), width });
    }
    this.#addDotlessI();
    this.#addStrokedLetters();
  }

  #addDotlessI() {
    const { polylines, width } = this.#glyphs.get("i");
    const stems = polylines.filter((polyline) => getLength(polyline) > MAX_DOT_LENGTH);
    this.#glyphs.set("ı", { polylines: stems, width });
  }

  #addStrokedLetters() {
    for (const [character, base] of STROKED_LETTERS) {
      const getOrigin = ({ left, top, width }) => [left + width * 0.5, top * 0.65];
      this.#glyphs.set(character, addMark(this.#glyphs.get(base), "M-110 50L130 -50", getOrigin));
    }
  }

  /** Returns the {polylines, width} of `character` on a baseline, or undefined. */
  findGlyph(character) {
    const [base, ...marks] = character.normalize("NFD");
    if (MARKS_ABOVE.has(base)) return createCombiningGlyph(base);
    const isDotless = base === "i" && MARKS_ABOVE.has(marks[0]);
    const glyph = this.#glyphs.get(isDotless ? "ı" : base);
    return glyph && marks.reduce(addDiacritic, glyph);
  }
}
