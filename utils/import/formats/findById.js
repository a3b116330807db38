import { memoizeByReference } from "../../common/memoizeByReference";
import { toList } from "../records";

const indexById = memoizeByReference(
  (items) => new Map(toList(items).map((item) => [item.id, item]))
);

/** Returns the item of the JSON array `items` with this `id`, if there is one. */
export function findById(items, id) {
  return Array.isArray(items) ? indexById(items).get(id) : undefined;
}
