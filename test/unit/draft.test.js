import {
  createBlankDraft,
  createDraftFromDay,
  hasDraftChanged,
  resumeDraft
} from "../../utils/editor/draft";
import { BLANK_DRAWING, editDrawing } from "../../utils/editor/drawing";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";

const sketch = createDrawnSketch("drawn");
const entry = createEntry("2026-10-01", "Line", sketch.id);
const blankDraft = createBlankDraft(null, "2026-10-22");
const editDraft = createDraftFromDay({ entry, sketch }, "2026-10-22");

test("editing a drawn day reopens its strokes", () => {
  expect(editDraft.drawing.strokes).toEqual(sketch.strokes);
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
  ["a mood", { mood: 3 }],
  ["a name", { drawingName: "Biscuit" }],
  ["a cleared canvas", { drawing: BLANK_DRAWING }],
  [
    "a recoloured stroke",
    {
      drawing: editDrawing(editDraft.drawing, { strokes: [{ ...sketch.strokes[0], color: "red" }] })
    }
  ]
])("%s changes an edited entry", (_name, changes) => {
  expect(hasDraftChanged({ ...editDraft, ...changes }, editDraft)).toBe(true);
});

test.each([
  ["spaces", { text: "  " }],
  ["another date", { date: "2026-10-02" }]
])("a blank draft with only %s is unchanged", (_name, changes) => {
  expect(hasDraftChanged({ ...blankDraft, ...changes }, blankDraft)).toBe(false);
});
