import { Font } from "fonteditor-core";
import { DomUtils, parseDocument } from "htmlparser2";
import { LIGHT_PENCILS } from "../../constants/pencils";
import { createBook } from "../../scripts/book/createBook";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";

const MARKUP = `<img src="x"> &amp;`;

async function writeHtml(fields, { sketch, ...options } = {}) {
  const entries = [{ ...createEntry("2025-03-04", "Soup", sketch?.id), ...fields }];
  return (await createBook({ entries, sketches: sketch ? [sketch] : [] }, "2025-03", options)).html;
}

function readInlinedFonts(html) {
  const matches = [...html.matchAll(/@font-face\{font-family:(\w+);[^,]+,([^)]+)/g)];
  return Object.fromEntries(
    matches.map(([, family, data]) => [family, Buffer.from(data, "base64")])
  );
}

test("markup in a title, a line and a note stays text", async () => {
  const document = parseDocument(
    await writeHtml({ text: MARKUP, note: MARKUP }, { title: "</title><img>" })
  );
  const texts = DomUtils.getElementsByTagName("p", document).map(DomUtils.textContent);
  expect(texts.filter((text) => text.includes("<"))).toEqual(["</title><img>", MARKUP, MARKUP]);
  expect(DomUtils.getElementsByTagName("img", document)).toEqual([]);
});

test("an English book inlines only the Latin fonts", async () => {
  expect(Object.keys(readInlinedFonts(await writeHtml()))).toEqual([
    "Caveat_600SemiBold",
    "Inter_400Regular"
  ]);
});

test.each([
  ["NanumPenScript_400Regular", "산 책"],
  ["KleeOne_600SemiBold", "の\u00A0雨"],
  ["MaShanZheng_400Regular", "公 园"]
])("%s is inlined with only the glyphs that the book uses", async (family, text) => {
  const bytes = readInlinedFonts(await writeHtml({ text }))[family];
  const { glyf } = Font.create(new Uint8Array(bytes).buffer, { type: "ttf" }).get();
  expect(String.fromCodePoint(...glyf.slice(1).flatMap((glyph) => glyph.unicode))).toContain(
    text[0]
  );
  expect(glyf).toHaveLength(3);
});

test.each([
  ["color", true],
  ["graphite", false]
])("the %s style prints a red stroke in red: %s", async (sketchStyle, expected) => {
  const sketch = createDrawnSketch("own");
  sketch.strokes[0].color = "red";
  expect((await writeHtml({}, { sketch, sketchStyle })).includes(LIGHT_PENCILS.red)).toBe(expected);
});

test.each([
  ["word sketch", true, createGeneratedSketch("own")],
  ["finger drawing", false, createDrawnSketch("own")]
])("a book with a %s credits OpenMoji: %s", async (_name, expected, sketch) => {
  expect((await writeHtml({}, { sketch })).includes("OpenMoji")).toBe(expected);
});

test("a book with a word sketch links the licence of KanjiVG", async () => {
  const html = await writeHtml({}, { sketch: createGeneratedSketch("own") });
  expect(html).toContain("creativecommons.org/licenses/by-sa/3.0");
});
