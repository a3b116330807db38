import { z } from "zod";
import { dateSchema, strokesSchema, svgPathSchema } from "../../utils/diary/schemas";

export const draftSchema = z.object({
  // null means "today", whichever date that is at the moment of saving.
  date: dateSchema.nullable(),
  writtenOn: dateSchema,
  originalDate: dateSchema.nullable(),
  text: z.string(),
  strokes: strokesSchema,
  selection: z
    .discriminatedUnion("type", [
      z.object({ type: z.literal("existing"), sketchId: z.string() }),
      z.object({ type: z.literal("generated"), word: z.string(), svgPath: svgPathSchema }),
      z.object({ type: z.literal("drawn") })
    ])
    .nullable()
});
