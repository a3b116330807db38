import {
  applyStrokes,
  createBlankDraft,
  createDraftFromDay,
  hasDraftChanged,
  resumeDraft
} from "../../utils/editor/draft";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";

const sketch = createDrawnSketch("drawn");
const entry = createEntry("2026-10-01", "Line", sketch.id);
const blankDraft = createBlankDraft(null);
const editDraft = createDraftFromDay({ entry, sketch });

test("editing a drawn day reopens its strokes", () => {
  expect(editDraft.strokes).toEqual(sketch.strokes);
});

test("editing a day whose sketch is unreadable starts without a selection", () => {
  expect(createDraftFromDay({ entry, sketch: null }).selection).toBeNull();
});

test.each([
  ["for today stays on today", null, "2026-10-22", null],
  ["for today, written yesterday, moves to yesterday", null, "2026-10-21", "2026-10-21"],
  ["with a chosen date keeps it", "2026-05-05", "2026-10-21", "2026-05-05"]
])("a resumed draft %s", (_name, date, writtenOn, expectedDate) => {
  expect(resumeDraft({ ...blankDraft, date, writtenOn }, "2026-10-22").date).toBe(expectedDate);
});

test.each([
  ["new text", { text: "Other" }],
  ["another date", { date: "2026-10-02" }],
  ["another sketch", { selection: { type: "existing", sketchId: "lib:cloud" } }],
  ["a cleared canvas", { strokes: [] }]
])("%s changes an edited entry", (_name, changes) => {
  expect(hasDraftChanged({ ...editDraft, ...changes }, editDraft)).toBe(true);
});

test.each([
  ["spaces", { text: "  " }],
  ["another date", { date: "2026-10-02" }]
])("a blank draft with only %s is unchanged", (_name, changes) => {
  expect(hasDraftChanged({ ...blankDraft, ...changes }, blankDraft)).toBe(false);
});

test("a complete drawing becomes the selection", () => {
  expect(applyStrokes(blankDraft, sketch.strokes, false).selection).toEqual({ type: "drawn" });
});

test("clearing the selected drawing clears the selection", () => {
  expect(applyStrokes(editDraft, [], true).selection).toBeNull();
});

test("clearing the canvas keeps a selected library sketch", () => {
  const selection = { type: "existing", sketchId: "lib:cloud" };
  expect(applyStrokes({ ...blankDraft, selection }, [], false).selection).toBe(selection);
});
