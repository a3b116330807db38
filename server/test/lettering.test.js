import { expect, test } from "vitest";
import { LetteringService } from "../src/lettering/lettering.service.js";
import { getBounds } from "../src/pencil/geometry.js";

const VARIANTS = [0, 1];

const letteringService = new LetteringService();

test.each(["zoë", "łukasz", "dvořák", "nguyễn", "søren", "þóra", "aïda", "o’brien", "2027"])(
  "letters %s in both fonts",
  (word) => {
    for (const variant of VARIANTS) {
      expect(letteringService.createLettering(word, variant).length).toBeGreaterThan(3);
    }
  }
);

test.each(["наташа", "太郎", "anna 太郎", "..."])("cannot letter %s", (word) => {
  expect(letteringService.createLettering(word, 0)).toBeUndefined();
});

test("draws a diacritic as an additional stroke", () => {
  expect(letteringService.createLettering("dvořak", 0)).toHaveLength(
    letteringService.createLettering("dvorak", 0).length + 1
  );
});

test.each(["supercalifragilisticexpialidoc", "bartholomew featherstonehaugh"])(
  "breaks %s into lines that fill the square",
  (word) => {
    const { width, height } = getBounds(letteringService.createLettering(word, 0));
    expect(width / height).toBeLessThan(1.5);
  }
);
