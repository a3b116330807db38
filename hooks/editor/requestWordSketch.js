import * as v from "valibot";
import { SKETCH_TIMEOUT_MS } from "../../constants/limits";
import { createEmptyList, createIntegerSchema, parseIfValid } from "../../utils/common/validation";
import { fillsSchema, svgPathSchema } from "../../utils/diary/schemas";
import { createWordSketch } from "../../utils/editor/draft";
import { WordSketchError } from "../../utils/editor/WordSketchError";

// An older server sends neither fills nor variantCount. The lines are a whole sketch without them.
const replySchema = v.object({
  svgPath: svgPathSchema,
  fills: v.fallback(fillsSchema, createEmptyList),
  variantCount: v.fallback(createIntegerSchema(1), Infinity)
});

/**
 * Calls the service with the timeout. Resolves to `{ sketch, variant, isRepeat }`, where `isRepeat`
 * means that `variant` has wrapped around. Rejects with a WordSketchError.
 */
export async function requestWordSketch(sketchService, { word, language, variant }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SKETCH_TIMEOUT_MS);
  const timeoutReply = new Promise((resolve) => {
    controller.signal.addEventListener("abort", () => resolve({ error: "unavailable" }));
  });
  const reply = await Promise.race([
    sketchService.requestSketch({ word, language, variant, signal: controller.signal }),
    timeoutReply
  ]);
  clearTimeout(timer);

  const data = parseIfValid(replySchema, reply);
  if (!data) throw new WordSketchError(reply.error ?? "unavailable");
  return {
    sketch: createWordSketch({ ...data, word }),
    variant,
    isRepeat: variant >= data.variantCount
  };
}
