// A draft is the editor's content. See draftSchema in storage/diary/records.js.
import { isCompleteDrawing } from "./strokes";

const DRAWN_SELECTION = { type: "drawn" };

/** `date` null means today at the moment of saving. */
export function createBlankDraft(date) {
  return { date, originalDate: null, text: "", strokes: [], selection: null };
}

export function createDraftFromDay({ entry, sketch }) {
  return {
    date: entry.date,
    originalDate: entry.date,
    text: entry.text,
    strokes: sketch?.strokes ?? [],
    selection: sketch && { type: "existing", sketchId: sketch.id }
  };
}

/** A draft for "today" that returns on a later day belongs to the day on which it was written. */
export function resumeDraft({ writtenOn, ...draft }, today) {
  return draft.date === null && writtenOn < today ? { ...draft, date: writtenOn } : draft;
}

export function hasDraftChanged(draft, initialDraft) {
  const isMoved = draft.originalDate !== null && draft.date !== initialDraft.date;
  return (
    isMoved ||
    draft.text.trim() !== initialDraft.text.trim() ||
    JSON.stringify(draft.selection) !== JSON.stringify(initialDraft.selection) ||
    draft.strokes.length !== initialDraft.strokes.length
  );
}

/** Sets the canvas strokes. A complete drawing becomes the selected sketch as it is drawn. */
export function applyStrokes(draft, strokes, isDrawingSelected) {
  if (isCompleteDrawing(strokes)) return { ...draft, strokes, selection: DRAWN_SELECTION };
  return { ...draft, strokes, selection: isDrawingSelected ? null : draft.selection };
}

/** Returns the Sketch for a selection that is not stored yet, without `id` and `createdAt`. */
export function createUnsavedSketch(selection, strokes) {
  return selection.type === "drawn"
    ? { source: "drawn", label: "", strokes, svgPath: null }
    : { source: "generated", label: selection.word, strokes: null, svgPath: selection.svgPath };
}
