import { z } from "zod";
import { LANGUAGES } from "../lexicon/languages.js";
import { MAX_PATH_BYTES } from "../pencil/draw-sketch.js";
import { PENCIL_NAMES } from "../pencil/pencil-names.js";

export const MAX_BODY_BYTES = 1024;
export const MAX_WORD_LENGTH = 30;

const graphemeSegmenter = new Intl.Segmenter("en");

function isWithinLengthLimit(word) {
  // A grapheme has at least one code unit, so short strings need no segmentation.
  return (
    word.length <= MAX_WORD_LENGTH || [...graphemeSegmenter.segment(word)].length <= MAX_WORD_LENGTH
  );
}

export const sketchRequestSchema = z
  .object({
    word: z
      .string()
      .trim()
      .toLowerCase()
      .min(1)
      .refine(isWithinLengthLimit)
      .describe(`1 to ${MAX_WORD_LENGTH} user-perceived characters after trimming.`),
    variant: z
      .int()
      .min(0)
      .optional()
      .describe("Selects another sketch of the same word. Defaults to 0."),
    language: z
      .enum(LANGUAGES)
      .optional()
      .describe('The language in which the word is read first. Defaults to "en".')
  })
  .meta({ id: "SketchRequest" });

const fillSchema = z.object({
  color: z.enum(PENCIL_NAMES),
  svgPath: z
    .string()
    .max(MAX_PATH_BYTES)
    .describe("Implicitly closed rings of absolute M and L commands, with the even-odd rule.")
});

export const sketchResultSchema = z
  .object({
    word: z.string().describe("The requested word, trimmed and in lower case."),
    svgPath: z
      .string()
      .max(MAX_PATH_BYTES)
      .describe("SVG path data with absolute M and L commands and coordinates within 0..1."),
    fills: z.array(fillSchema).describe("The regions to shade under the lines."),
    variantCount: z
      .int()
      .min(1)
      .describe("The number of different pictures. Higher variants repeat them with new strokes.")
  })
  .meta({ id: "SketchResult" });
