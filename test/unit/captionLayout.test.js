import { readFileSync } from "node:fs";
import { Font } from "fonteditor-core";
import { LANGUAGES } from "../../constants/languages";
import { CAPTION_LETTER_SPACING, layOutCaption } from "../../utils/editor/captionLayout";

// A tile of a 320 pt phone gives layOutCaption 54 pt, and cuts its caption at 60 pt.
const LAYOUT_WIDTH = 54;
const AVAILABLE_WIDTH = 60;

const fontPath = require
  .resolve("@expo-google-fonts/inter")
  .replace("index.js", "400Regular/Inter_400Regular.ttf");
const inter = Font.create(readFileSync(fontPath), { type: "ttf" }).get();

/** A character that Inter lacks is taken as one em wide. */
function measureText(text, fontSize) {
  return [...text].reduce((width, character) => {
    const glyph = inter.glyf[inter.cmap[character.codePointAt(0)]];
    const emWidth = glyph ? glyph.advanceWidth / inter.head.unitsPerEm : 1;
    return width + emWidth * fontSize + CAPTION_LETTER_SPACING;
  }, 0);
}

function isCaptionCut(caption) {
  const { lineCount, maxFontSize } = layOutCaption(caption, LAYOUT_WIDTH);
  const isLineCut = (words) => measureText(words.join(" "), maxFontSize) > AVAILABLE_WIDTH;
  const words = caption.split(" ");
  if (lineCount === 1) return isLineCut(words);
  return words.every((_, index) => [words.slice(0, index), words.slice(index)].some(isLineCut));
}

test("a short caption keeps its size on one line", () => {
  const { lineCount, maxFontSize } = layOutCaption("hot dog", LAYOUT_WIDTH);
  expect(lineCount).toBe(1);
  expect(maxFontSize).toBeGreaterThan(12);
});

test("a long caption of several words takes two lines", () => {
  expect(layOutCaption("bonhomme de neige", LAYOUT_WIDTH)).toEqual({
    lineCount: 2,
    maxFontSize: 10
  });
});

test("a long word is not split", () => {
  expect(layOutCaption("Sonnenaufgang", LAYOUT_WIDTH).lineCount).toBe(1);
});

test.each(LANGUAGES)("no drawing's name in %s is cut on a 320 pt phone", (language) => {
  const names = Object.values(require(`../../locales/${language}/drawingNames.json`));
  expect(names.filter(isCaptionCut)).toEqual([]);
});
