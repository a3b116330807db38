import { msg } from "@lingui/core/macro";
import { MOOD_NAMES } from "../diary/moodNames";

const DRAWING_LINE = msg({
  message: "A drawing",
  comment: "The line of an imported day that has only a drawing"
});

/** Returns the line of an imported day that has no words. `mood` can be null. */
export function getFallbackLine(i18n, mood) {
  return i18n.t(MOOD_NAMES[mood] ?? DRAWING_LINE);
}
