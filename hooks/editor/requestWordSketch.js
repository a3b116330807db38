import { SKETCH_TIMEOUT_MS } from "../../constants/limits";
import { isValidSvgPath } from "../../utils/sketch/svgPath";

/** `code` is "not_found", "rejected" or "unavailable". */
class WordSketchError extends Error {
  constructor(code) {
    super(`The sketch request failed with ${code}`);
    this.code = code;
  }
}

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
