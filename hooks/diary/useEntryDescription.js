import { useLingui } from "@lingui/react/macro";
import { getSketchName } from "../../utils/sketch/library";

/** Returns `describeEntry(entry)`, which gives the sketch's name and the line for screen readers. */
export default function useEntryDescription() {
  const { t } = useLingui();
  return (entry) => [getSketchName(entry) || t`your drawing`, entry.text].join(", ");
}
