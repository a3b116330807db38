import { z } from "zod";
import {
  dateSchema,
  fillsSchema,
  labelSchema,
  moodSchema,
  strokesSchema,
  svgPathSchema
} from "../../utils/diary/schemas";

const selectionSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("existing"), sketchId: z.string() }),
  z.object({
    type: z.literal("generated"),
    word: z.string(),
    svgPath: svgPathSchema,
    fills: fillsSchema.default([])
  })
]);

const drawingSchema = z.object({
  id: z.string().nullable(),
  source: z.enum(["generated", "drawn"]),
  label: labelSchema,
  svgPath: svgPathSchema.nullable(),
  strokes: strokesSchema,
  fills: fillsSchema
});

export const draftSchema = z.object({
  // null means "today", whichever date that is at the moment of saving.
  date: dateSchema.nullable(),
  // The date of the last edit.
  writtenOn: dateSchema,
  // The date of the entry that is being edited.
  originalDate: dateSchema.nullable(),
  text: z.string(),
  mood: moodSchema.nullable(),
  // The sketch chosen in the Library or Word tab.
  selection: selectionSchema.nullable(),
  drawing: drawingSchema,
  // null until the user types a name.
  drawingName: z.string().nullable(),
  // Whether `drawing`, once it is complete, takes precedence over `selection`.
  isDrawingSelected: z.boolean()
});
