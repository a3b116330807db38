import { Injectable } from "@nestjs/common";
import { Font } from "./font.js";
import { layOutText } from "./lay-out-text.js";
import { addOrnament } from "./ornaments.js";

// Allure's own "o" ends at the baseline and reads as "a" at small sizes.
const CLOSED_O_PATH_DATA =
  "M190 355C40 370 -110 110 -20 25C80 -50 270 140 235 300C215 390 120 330 175 255C220 195 300 200 375 235";
const MAX_CHARACTER_COUNT = 40;
// The first letter of each word, and the letter after the prefix of "o'brien" or "d'arcy".
const INITIAL_LETTER_PATTERN = /(?<=^|[\s-]|^[od]['’])\p{Letter}/gu;
const ALPHANUMERIC_PATTERN = /[\p{Letter}\p{Number}]/u;

function toTitleCase(text) {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(INITIAL_LETTER_PATTERN, (letter) => letter.toUpperCase())
    .normalize("NFC");
}

@Injectable()
export class LetteringService {
  #fonts = [new Font("ems_allure", { o: CLOSED_O_PATH_DATA }), new Font("ems_elfin")];

  /**
   * Letters `word` in a single-stroke font with an ornament. `variant` selects both.
   *
   * @returns {number[][][] | undefined} Polylines, or undefined unless the word is in Latin script.
   */
  createLettering(word, variant) {
    const text = toTitleCase(word);
    if (!ALPHANUMERIC_PATTERN.test(text) || text.length > MAX_CHARACTER_COUNT) return undefined;
    const polylines = layOutText(text.trim(), this.#fonts[variant % this.#fonts.length]);
    return polylines && addOrnament(polylines, variant);
  }
}
