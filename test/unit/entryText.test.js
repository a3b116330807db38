import * as fc from "fast-check";
import * as v from "valibot";
import { entrySchema } from "../../utils/diary/schemas";
import {
  countCharacters,
  isOverlongComposition,
  limitInput,
  normalizeEntryText,
  normalizeWord
} from "../../utils/text/entryText";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

test.each([
  ["a family emoji", FAMILY_EMOJI],
  ["a flag", "🇰🇷"],
  ["a decomposed Hangul syllable", "한".normalize("NFD")]
])("%s counts as one character", (_name, text) => {
  expect(countCharacters(text)).toBe(1);
});

test.each([
  ["80 family emoji", FAMILY_EMOJI.repeat(80)],
  ["Korean in mid-composition", "비 오는 ㄴ"],
  ["surrounding spaces", " typing "]
])("limitInput returns %s unchanged", (_name, text) => {
  expect(limitInput(text, "")).toBe(text);
});

test("each run of line breaks becomes one space", () => {
  expect(limitInput("one\r\n\r\ntwo\u2028three", "")).toBe("one two three");
});

test("a long paste is cut at 80 without splitting an emoji", () => {
  expect(limitInput(`a${FAMILY_EMOJI.repeat(500)}`, "")).toBe(`a${FAMILY_EMOJI.repeat(79)}`);
});

test("an insertion that does not fit is shortened, and the text after it is kept", () => {
  const ending = "z".repeat(76);
  expect(limitInput(`ab12345${ending}`, `ab${ending}`)).toBe(`ab12${ending}`);
});

test("a replacement that does not fit is shortened, and the text after it is kept", () => {
  const ending = "z".repeat(78);
  expect(limitInput(`東京都${ending}`, `とう${ending}`)).toBe(`東京${ending}`);
});

test.each([
  ["hiragana", "a", "とうきょう", true],
  ["pinyin after Chinese", "雨", "dong jing", true],
  ["bopomofo", "雨", "ㄉㄨㄥ", true],
  ["Korean jamo", "비", "ㄱㆍㆍ", true],
  ["English", "a", "tokyo", false],
  ["converted text", "a", "東京都", false],
  ["a long paste of hiragana", "a", "あ".repeat(31), false]
])("%s past the limit (%s, %s) is a composition: %p", (_name, character, insertion, expected) => {
  const text = character.repeat(78);
  expect(isOverlongComposition(text + insertion, text, 80)).toBe(expected);
});

test.each(["\u200B", "\u2060 \uFEFF", "\u3164", "\u2800", "\u200D\uFE0F", "\u0007"])(
  "the invisible line %j normalizes to nothing",
  (text) => {
    expect(normalizeEntryText(text)).toBe("");
  }
);

test("a character with thousands of combining marks is dropped", () => {
  expect(limitInput(`ok e${"\u0301".repeat(5000)}`, "")).toBe("ok ");
});

test("normalizeEntryText trims", () => {
  expect(normalizeEntryText("\n Rainy walk \n")).toBe("Rainy walk");
});

test("any normalized text is either empty or can be stored", () => {
  const property = fc.property(
    fc.string({ unit: "binary", maxLength: 200, size: "max" }),
    (input) => {
      const text = normalizeEntryText(input);
      expect(v.is(entrySchema.entries.text, text)).toBe(text !== "");
    }
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ["  Ice Cream ", "ice cream"],
  ["A".repeat(31), "a".repeat(30)]
])("normalizeWord(%p) is %p", (word, expectedWord) => {
  expect(normalizeWord(word)).toBe(expectedWord);
});
