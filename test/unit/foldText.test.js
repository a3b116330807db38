import * as fc from "fast-check";
import { foldText } from "../../utils/text/foldText";

describe("foldText", () => {
  it.each([
    ["Café CRÈME", "cafe creme"],
    ["cafe\u0301", "cafe"],
    ["Smørrebrød in Łódź", "smorrebrod in lodz"],
    ["Straße", "strasse"],
    ["Phở", "pho"],
    ["καφές", "καφεσ"],
    ["Mum’s", "mum's"],
    ["ＵＳＪ", "usj"],
    ["ｶﾞｯｺｳ", "ガッコウ"]
  ])("folds %s to %s", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(["산책", "がっこう", "чай", "हिंदी", "🍕"])("leaves %s unchanged", (text) => {
    expect(foldText(text)).toBe(text);
  });

  it("does not make one Hangul syllable a substring of another", () => {
    expect(foldText("산")).not.toContain(foldText("사"));
  });

  it("is idempotent", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme-composite" }), (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      { seed: 1 }
    );
  });
});

test("foldText treats a final sigma as a sigma, so a Greek prefix matches", () => {
  expect(foldText("ΚΟΣΜΟΣ")).toContain(foldText("ΚΟΣ"));
});
