import { msg } from "@lingui/core/macro";

/** The message that names each mood. */
export const MOOD_NAMES = {
  1: msg({ message: "Awful", context: "mood" }),
  2: msg({ message: "Low", context: "mood" }),
  3: msg({ message: "Okay", context: "mood" }),
  4: msg({ message: "Good", context: "mood" }),
  5: msg({ message: "Great", context: "mood" })
};
