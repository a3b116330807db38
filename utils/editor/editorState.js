// The editor's state is `{ draft, undoStack, redoStack }`. The stacks hold canvas snapshots.
// A refused gesture adds `toolError`, a new `{ code }` each time.
import { createSelection, resumeDraft } from "./draft";
import { BLANK_DRAWING, createDrawing, editDrawing } from "./drawing";
import { applyTool } from "./tools";

/** A drawing that is reopened can be undone stroke by stroke, like a new one. */
export function createEditorState(draft) {
  const { drawing, isDrawingSelected } = draft;
  const undoStack = drawing.strokes.map((_, strokeCount) => ({
    drawing: editDrawing(drawing, { strokes: drawing.strokes.slice(0, strokeCount) }),
    isDrawingSelected
  }));
  return { draft, undoStack, redoStack: [] };
}

// With isDrawingSelected, undoing a stroke brings back the sketch that was chosen before it.
const createSnapshot = ({ drawing, isDrawingSelected }) => ({ drawing, isDrawingSelected });
const changeDraft = (state, changes) => ({ ...state, draft: { ...state.draft, ...changes } });

function changeDrawing({ draft, undoStack }, drawing) {
  return {
    draft: { ...draft, drawing, isDrawingSelected: true },
    undoStack: [...undoStack, createSnapshot(draft)],
    redoStack: []
  };
}

// In the reducer, because a second gesture can end before the first one has rendered.
function applyGesture(state, { points, tool }) {
  const { drawing, errorCode } = applyTool(state.draft.drawing, points, tool);
  if (errorCode) return { ...state, toolError: { code: errorCode } };
  return drawing === state.draft.drawing ? state : changeDrawing(state, drawing);
}

function undoDrawing({ draft, undoStack, redoStack }) {
  return {
    draft: { ...draft, ...undoStack.at(-1) },
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, createSnapshot(draft)]
  };
}

function redoDrawing({ draft, undoStack, redoStack }) {
  return {
    draft: { ...draft, ...redoStack.at(-1) },
    undoStack: [...undoStack, createSnapshot(draft)],
    redoStack: redoStack.slice(0, -1)
  };
}

function applyEdit(state, action) {
  switch (action.type) {
    case "change":
      return changeDraft(state, action.changes);
    case "select":
      return changeDraft(state, {
        selection: createSelection(action.sketch),
        isDrawingSelected: false
      });
    case "gesture":
      return applyGesture(state, action);
    case "clear":
      return changeDrawing(state, BLANK_DRAWING);
    case "drawOn":
      return changeDraft(changeDrawing(state, createDrawing(action.sketch)), { drawingName: null });
    case "undo":
      return state.undoStack.length > 0 ? undoDrawing(state) : state;
    case "redo":
      return state.redoStack.length > 0 ? redoDrawing(state) : state;
    default:
      throw new Error(`Unknown action type "${action.type}"`);
  }
}

/** Every action has `today`. "resume" is the app's return to the foreground; the rest are edits. */
export function reduceEditorState(state, action) {
  if (action.type === "resume") return { ...state, draft: resumeDraft(state.draft, action.today) };
  return changeDraft(applyEdit(state, action), { writtenOn: action.today });
}
