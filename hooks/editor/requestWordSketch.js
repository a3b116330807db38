import { SKETCH_TIMEOUT_MS } from "../../constants/limits";
import { isValidSvgPath } from "../../utils/sketch/svgPath";

const UNAVAILABLE = { error: "unavailable" };

/** Calls the service with the timeout and resolves to `{ svgPath }` or `{ error }`. */
export async function requestWordSketch(sketchService, { word, variant }, abortController) {
  const { signal } = abortController;
  const timer = setTimeout(() => abortController.abort(), SKETCH_TIMEOUT_MS);
  const aborted = new Promise((resolve) =>
    signal.addEventListener("abort", () => resolve(UNAVAILABLE))
  );
  const result = await Promise.race([
    sketchService.requestSketch({ word, variant, signal }),
    aborted
  ]);
  clearTimeout(timer);

  if (result.error) return { error: result.error };
  return isValidSvgPath(result.svgPath) ? { svgPath: result.svgPath } : UNAVAILABLE;
}
