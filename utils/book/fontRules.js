import { fromByteArray } from "base64-js";
// The main entry would add every other font format, and an XML parser, to the bundle.
import TTFReader from "fonteditor-core/lib/ttf/ttfreader";
import TTFWriter from "fonteditor-core/lib/ttf/ttfwriter";
import { FONTS, SCRIPTS_BY_LANGUAGE } from "../../constants/typography";
import { getFontFamily, listTextElements } from "./renderPage";

// Each is 3 to 8 MB, and Android's WebView accepts only 15 MB of HTML.
const LARGE_FONTS = Object.values(SCRIPTS_BY_LANGUAGE);

/** Returns a TrueType font with only the glyphs of `text`. */
function subsetFont(bytes, text) {
  // A browser composes a letter and its combining mark before it looks up their glyph.
  const characters = new Set(text + text.normalize("NFC"));
  // fonteditor-core fails on an empty last glyph, which in two of the fonts is a space.
  const subset = [...characters]
    .filter((character) => character.trim())
    .map((character) => character.codePointAt(0));
  const font = new TTFReader({ subset }).read(new Uint8Array(bytes).buffer);
  return new Uint8Array(new TTFWriter().write(font));
}

/** Resolves to the CSS that inlines each font that `pages` use. `readFont` resolves to its bytes. */
export async function writeFontRules(pages, readFont) {
  const textsByFont = {};
  for (const { font, text } of pages.flatMap(listTextElements))
    (textsByFont[font] ??= []).push(text);

  const rules = [];
  for (const font of Object.keys(textsByFont).filter(getFontFamily)) {
    const family = getFontFamily(font);
    const fileBytes = await readFont(font);
    const bytes = LARGE_FONTS.includes(font)
      ? subsetFont(fileBytes, textsByFont[font].join(""))
      : fileBytes;
    rules.push(
      `@font-face{font-family:${family};src:url(data:font/ttf;base64,${fromByteArray(bytes)})}`,
      `.${font}{font-family:${family},${FONTS.regular},sans-serif}`
    );
  }
  return rules.join("\n");
}
