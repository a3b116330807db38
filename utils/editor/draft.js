// A draft is the editor's content. storage/diary/draftSchema.js describes its fields.
import { BLANK_DRAWING, createDrawing, isBlankDrawing } from "./drawing";

/** `date` null means today at the moment of saving. */
export function createBlankDraft(date, today) {
  return {
    date,
    writtenOn: today,
    originalDate: null,
    text: "",
    mood: null,
    selection: null,
    drawing: BLANK_DRAWING,
    drawingName: null,
    isDrawingSelected: false
  };
}

/** Returns the selection of a stored or library sketch, or of a word sketch that has no id yet. */
export function createSelection({ id, label, svgPath, fills }) {
  return id
    ? { type: "existing", sketchId: id }
    : { type: "generated", word: label, svgPath, fills };
}

export function createWordSketch({ word, svgPath, fills }) {
  return { id: null, source: "generated", label: word, strokes: null, svgPath, fills };
}

/** Compares by reference, because a selection and a drawing share their parts with their sketch. */
export function sharesSketchParts(sketch, otherSketch) {
  return ["svgPath", "strokes", "fills"].every((key) => sketch[key] === otherSketch?.[key]);
}

/** A sketch that the user drew opens on the canvas. */
export function createDraftFromDay({ entry: { date, text, mood }, sketch }, today) {
  const draft = { ...createBlankDraft(date, today), originalDate: date, text, mood };
  if (sketch?.source === "drawn" || sketch?.strokes) {
    return { ...draft, drawing: createDrawing(sketch), isDrawingSelected: true };
  }
  return { ...draft, selection: sketch && createSelection(sketch) };
}

/** A draft for "today" that returns on a later day belongs to the day of its last edit. */
export function resumeDraft(draft, today) {
  return draft.date === null && draft.writtenOn < today
    ? { ...draft, date: draft.writtenOn }
    : draft;
}

function listComparedValues({ date, originalDate, text, mood, selection, drawing, drawingName }) {
  return [
    originalDate && date,
    text.trim(),
    mood,
    selection?.sketchId ?? selection?.svgPath,
    // An edit removes the id, so the strokes need no comparison.
    drawing.id,
    isBlankDrawing(drawing),
    drawingName ?? drawing.label
  ];
}

export function hasDraftChanged(draft, savedDraft) {
  const savedValues = listComparedValues(savedDraft);
  return listComparedValues(draft).some((value, index) => value !== savedValues[index]);
}
