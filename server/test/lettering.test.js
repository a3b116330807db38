import { afterAll, expect, inject, test } from "vitest";
import { drawHangul } from "../src/lettering/hangul.js";
import { LetteringModule } from "../src/lettering/lettering.module.js";
import { LetteringService } from "../src/lettering/lettering.service.js";
import { getBounds } from "../src/pencil/geometry.js";
import { createTestingModule } from "./support/create-testing-module.js";

const VARIANTS = [0, 1];
const HANGUL_SYLLABLE_COUNT = 11_172;

const testingModule = await createTestingModule(LetteringModule, inject("databaseUrl"));
afterAll(() => testingModule.close());

async function letterWord(word, variant = 0, language = "en") {
  const lettering = await testingModule
    .get(LetteringService)
    .createLettering(word, variant, language);
  return lettering?.picture.polylines;
}

test.each([
  ...["zoë", "łukasz", "dvořák", "nguyễn", "søren", "þóra", "aïda", "o’brien", "2027"],
  ...["kaʻiulani", "İpek", "ışıl", "ọ̀ṣun", "əli", "anna ♡"],
  ...["민수", "ㅋㅋ", "さくら", "シャーロット", "渡辺", "佐々木", "张伟", "anna 太郎"]
])("letters %s in both styles", async (word) => {
  for (const variant of VARIANTS) {
    expect((await letterWord(word, variant)).length).toBeGreaterThan(3);
  }
});

test.each(["наташа", "anna наташа", "...", "鬱".repeat(30)])("cannot letter %s", async (word) => {
  expect(await letterWord(word)).toBeUndefined();
});

test("draws a diacritic as an additional stroke", async () => {
  expect(await letterWord("dvořak")).toHaveLength((await letterWord("dvorak")).length + 1);
});

test("draws a character in the form of the requested language", async () => {
  expect((await letterWord("骨", 0, "ja")).length).toBe(
    (await letterWord("骨", 0, "zh")).length + 1
  );
});

test("draws every Hangul syllable differently", () => {
  const drawings = Array.from({ length: HANGUL_SYLLABLE_COUNT }, (_, index) =>
    JSON.stringify(drawHangul(String.fromCodePoint("가".codePointAt(0) + index)))
  );
  expect(new Set(drawings).size).toBe(HANGUL_SYLLABLE_COUNT);
});

test.each([
  "supercalifragilisticexpialidoc",
  "bartholomew featherstonehaugh",
  "シャーロット",
  "欧阳娜娜"
])("breaks %s into lines that fill the square", async (word) => {
  const { width, height } = getBounds(await letterWord(word));
  expect(width / height).toBeLessThan(1.5);
});
