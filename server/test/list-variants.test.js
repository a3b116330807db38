import { expect, test } from "vitest";
import { COMPANIONS, listVariants } from "../src/subjects/list-variants.js";

function createSubject(
  name,
  { drawingCount = 1, isMirrorable = false, colors = ["red"], isQuiet = false } = {}
) {
  const drawings = Array.from({ length: drawingCount }, (_, index) => ({
    id: `${name} ${index}`,
    fills: [{ colors }],
    isMirrorable
  }));
  return { name, drawings, isQuiet };
}

const listField = (field, subject, options = {}) =>
  listVariants([[subject]], options).map((variant) => variant[field]);

test("other subjects come first, then other drawings, then repeats", () => {
  const targets = [[createSubject("cat", { drawingCount: 2 })], [createSubject("dog")]];
  const drawingIds = listVariants(targets, {}).map(({ parts }) => parts[0].drawing.id);
  expect(drawingIds).toEqual(["cat 0", "dog 0", "cat 1", "cat 0"]);
});

test("a subject with five drawings has five variants", () => {
  expect(listVariants([[createSubject("cat", { drawingCount: 5 })]], {})).toHaveLength(5);
});

test("a mirrorable drawing is mirrored in every second variant", () => {
  const subject = createSubject("duck", { isMirrorable: true });
  expect(listField("isMirrored", subject)).toEqual([false, true, false, true]);
});

test("companions start when the alternative pencils are used up", () => {
  const subject = createSubject("cup", { colors: ["red", "blue", "teal"] });
  expect(listField("companionName", subject)).toEqual([
    undefined,
    undefined,
    undefined,
    "sparkles"
  ]);
});

test.each(["ball", "sun", "sparkles"])("a symmetric %s gets three different companions", (name) => {
  const companionNames = listField("companionName", createSubject(name)).slice(1);
  expect(new Set([name, undefined, ...companionNames]).size).toBe(5);
});

test.each([
  ["word", createSubject("candle"), { isQuiet: true }],
  ["subject", createSubject("grave", { isQuiet: true }), {}]
])("a quiet %s gets only quiet companions", (_source, subject, options) => {
  expect(listField("companionName", subject, options).slice(1)).toEqual(
    COMPANIONS.quiet.slice(0, 3)
  );
});
