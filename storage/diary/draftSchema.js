import * as v from "valibot";
import { createEmptyList } from "../../utils/common/validation";
import {
  dateSchema,
  fillsSchema,
  labelSchema,
  moodSchema,
  strokesSchema,
  svgPathSchema
} from "../../utils/diary/schemas";

const selectionSchema = v.variant("type", [
  v.object({ type: v.literal("existing"), sketchId: v.string() }),
  v.object({
    type: v.literal("generated"),
    word: v.string(),
    svgPath: svgPathSchema,
    fills: v.optional(fillsSchema, createEmptyList)
  })
]);

const drawingSchema = v.object({
  id: v.nullable(v.string()),
  source: v.picklist(["generated", "drawn"]),
  label: labelSchema,
  svgPath: v.nullable(svgPathSchema),
  strokes: strokesSchema,
  fills: fillsSchema
});

export const draftSchema = v.object({
  // null means "today", whichever date that is at the moment of saving.
  date: v.nullable(dateSchema),
  // The date of the last edit.
  writtenOn: dateSchema,
  // The date of the entry that is being edited.
  originalDate: v.nullable(dateSchema),
  text: v.string(),
  mood: v.nullable(moodSchema),
  // The sketch chosen in the Library or Word tab.
  selection: v.nullable(selectionSchema),
  drawing: drawingSchema,
  // null until the user types a name.
  drawingName: v.nullable(v.string()),
  // Whether `drawing`, once it is complete, takes precedence over `selection`.
  isDrawingSelected: v.boolean()
});
