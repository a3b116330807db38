// The lists of care.json, grouped by the table in which they are matched.
import { TOPIC_NAMES } from "./careTopics.js";

/**
 * A `sensitive` term alone only removes the festive drawings, and an `ambiguous` term alone has no
 * effect. A `harmless` term hides the terms that it contains.
 */
export const CARE_LIST_NAMES = [...TOPIC_NAMES, "sensitive", "ambiguous", "harmless"];

/** The cautions of a line about a bad day. */
export const SETBACK_LIST_NAMES = ["eating", "loss", "parting", "setback"];

/** Lists of common words, which never make a line painful. They may repeat other lists' terms. */
export const CAUTION_LIST_NAMES = [...SETBACK_LIST_NAMES, "habit"];

/** Lists of words that count as positive evidence. The first list with a term wins. */
export const EVIDENCE_LIST_NAMES = ["pleasant", "ordinary"];
