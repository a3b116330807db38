import { useLingui } from "@lingui/react/macro";
import { getSketchName } from "../../utils/search/sketchTerms";
import { describeMood } from "../calendar/moodDescriptions";

/** Returns `describeEntry(entry)`: the sketch's name, the line and the mood, for screen readers. */
export default function useEntryDescription() {
  const { t, i18n } = useLingui();
  return function describeEntry(entry) {
    const parts = [getSketchName(entry, i18n.locale) || t`your drawing`, entry.text];
    if (entry.mood) parts.push(describeMood(entry.mood, i18n));
    return parts.join(", ");
  };
}
