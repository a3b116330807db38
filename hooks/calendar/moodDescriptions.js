// What a screen reader says for a mood.
import { msg, plural } from "@lingui/core/macro";
import { MOOD_NAMES } from "../diary/moodNames";

export function describeMood(mood, i18n) {
  const moodName = i18n.t(MOOD_NAMES[mood]);
  return i18n.t(msg`Mood: ${moodName}`);
}

export function describeMoodCount({ mood, dayCount }, i18n) {
  const moodName = i18n.t(MOOD_NAMES[mood]);
  return i18n.t(msg`${moodName}: ${plural(dayCount, { one: "# day", other: "# days" })}`);
}
