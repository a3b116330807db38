import { SKETCH_TIMEOUT_MS } from "../../constants/limits";
import { WordSketchError } from "../../utils/editor/WordSketchError";
import { isValidSvgPath } from "../../utils/sketch/svgPath";

/** Calls the service with the timeout. Resolves to `{ svgPath }` or rejects with a WordSketchError. */
export async function requestWordSketch(sketchService, { word, variant, signal }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener("abort", abortRequest);
  const timer = setTimeout(abortRequest, SKETCH_TIMEOUT_MS);
  const abortReply = new Promise((resolve) => {
    controller.signal.addEventListener("abort", () => resolve({ error: "unavailable" }));
  });
  const reply = await Promise.race([
    sketchService.requestSketch({ word, variant, signal: controller.signal }),
    abortReply
  ]);
  clearTimeout(timer);

  if (reply.error) throw new WordSketchError(reply.error);
  if (!isValidSvgPath(reply.svgPath)) throw new WordSketchError("unavailable");
  return { svgPath: reply.svgPath };
}
