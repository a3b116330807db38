import * as fc from "fast-check";
import { createBlankDraft } from "../../utils/editor/draft";
import { createEditorState, reduceEditorState } from "../../utils/editor/editorState";
import { DEFAULT_TOOL } from "../../utils/editor/tools";
import { getLibrarySketch } from "../../utils/sketch/library";

const TODAY = "2026-10-22";
const BLANK_STATE = createEditorState(createBlankDraft(null, TODAY));
const DRAW = { type: "gesture", points: [[0.5, 0.5]], tool: DEFAULT_TOOL };
const CLEAR = { type: "clear" };
const DRAW_ON = { type: "drawOn", sketch: getLibrarySketch("lib:cloud") };
const SELECT = { type: "select", sketch: getLibrarySketch("lib:sun") };
const UNDO = { type: "undo" };
const REDO = { type: "redo" };

function applyActions(actions) {
  return actions.reduce(
    (state, action) => reduceEditorState(state, { ...action, today: TODAY }),
    BLANK_STATE
  );
}

const canvasActions = fc.array(fc.constantFrom(DRAW, CLEAR, DRAW_ON));

test("undoing every canvas action gives the draft before them", () => {
  const property = fc.property(canvasActions, (actions) => {
    expect(applyActions([...actions, ...actions.map(() => UNDO)]).draft).toEqual(BLANK_STATE.draft);
  });
  fc.assert(property, { seed: 1 });
});

test("redoing every undone action gives the draft after them", () => {
  const property = fc.property(canvasActions, (actions) => {
    const state = applyActions([
      ...actions,
      ...actions.map(() => UNDO),
      ...actions.map(() => REDO)
    ]);
    expect(state.draft).toEqual(applyActions(actions).draft);
  });
  fc.assert(property, { seed: 1 });
});

test("a new action leaves nothing to redo", () => {
  expect(applyActions([DRAW, UNDO, DRAW_ON]).redoStack).toEqual([]);
});

test("undoing a stroke returns to a sketch that was chosen over an earlier drawing", () => {
  expect(applyActions([DRAW, SELECT, DRAW, UNDO]).draft).toMatchObject({
    isDrawingSelected: false,
    selection: { sketchId: "lib:sun" }
  });
});
