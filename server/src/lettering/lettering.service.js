import { Dependencies, Injectable } from "@nestjs/common";
import { Font } from "./font.js";
import { GlyphsRepository } from "./glyphs.repository.js";
import { drawHangul } from "./hangul.js";
import { HYPHEN, layOutText } from "./lay-out-text.js";
import { addOrnament, ORNAMENT_COUNT } from "./ornaments.js";
import { hasSquareCharacter, prepareText } from "./prepare-text.js";

// Allure's own "o" ends at the baseline and reads as "a" at small sizes.
const CLOSED_O_PATH_DATA =
  "M190 355C40 370 -110 110 -20 25C80 -50 270 140 235 300C215 390 120 330 175 255C220 195 300 200 375 235";
const MAX_CHARACTER_COUNT = 40;
// More strokes may not fit in the path data of a sketch.
const MAX_STROKE_COUNT = 450;
const ALPHANUMERIC_PATTERN = /[\p{Letter}\p{Number}]/u;

// Lengths are in font units.
const SQUARE_GLYPH_WIDTH = 1000;
const SQUARE_GLYPH_ASCENT = 850;

function createSquareGlyph(polylines, slant) {
  const movePoint = ([x, y]) => [x + slant * (SQUARE_GLYPH_ASCENT - y), y - SQUARE_GLYPH_ASCENT];
  return {
    polylines: polylines.map((polyline) => polyline.map(movePoint)),
    width: SQUARE_GLYPH_WIDTH
  };
}

@Injectable()
@Dependencies(GlyphsRepository)
export class LetteringService {
  #glyphsRepository;
  /** `font` draws Latin letters, and `slant` shears Hangul, kana, kanji and hanzi. */
  #styles = [
    { font: new Font("ems_allure", { o: CLOSED_O_PATH_DATA }), slant: 0 },
    { font: new Font("ems_elfin"), slant: 0.2 }
  ];

  constructor(glyphsRepository) {
    this.#glyphsRepository = glyphsRepository;
  }

  async #findGlyph(character, { font, slant }, language) {
    if (!hasSquareCharacter(character)) return font.findGlyph(character);
    const polylines =
      drawHangul(character) ?? (await this.#glyphsRepository.findPolylines(character, language));
    return polylines && createSquareGlyph(polylines, slant);
  }

  /**
   * Letters `word` as center lines with an ornament. `variant` selects the style and the ornament.
   * A symbol without a glyph is left out.
   *
   * @returns {Promise<{picture: object, variantCount: number} | undefined>} Undefined if a letter
   *   has no glyph.
   */
  async createLettering(word, variant, language) {
    const text = prepareText(word);
    if (!ALPHANUMERIC_PATTERN.test(text) || text.length > MAX_CHARACTER_COUNT) return undefined;

    const style = this.#styles[variant % this.#styles.length];
    const findPair = async (character) => [
      character,
      await this.#findGlyph(character, style, language)
    ];
    const glyphs = new Map(await Promise.all([...new Set(text + HYPHEN)].map(findPair)));
    const isMissing = (character) => !glyphs.get(character);
    if (ALPHANUMERIC_PATTERN.test([...text].filter(isMissing).join(""))) return undefined;

    const drawableText = [...text].map((character) => (isMissing(character) ? " " : character));
    const polylines = layOutText(drawableText.join("").trim(), glyphs);
    if (polylines.length > MAX_STROKE_COUNT) return undefined;
    return {
      picture: { polylines: addOrnament(polylines, variant), fills: [] },
      variantCount: this.#styles.length * ORNAMENT_COUNT
    };
  }
}
