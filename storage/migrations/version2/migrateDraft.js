import { GRAPHITE } from "../../../constants/pencils";

/** Converts the fields of a version 1 draft, whose `strokes` is an array of objects. */
export function migrateDraft(draft) {
  return { ...draft, strokes: draft.strokes.map((stroke) => ({ ...stroke, color: GRAPHITE })) };
}
