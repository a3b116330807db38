import { MAX_TEXT_LENGTH } from "../../constants/limits.js";
import { DISTRESS_TOPIC } from "./careTopics.js";
import { matchLine } from "./matchLine.js";
import { getPainLevel } from "./painModel.js";

// Cautions for words that are merely unknown, which the pain model may overrule.
const UNEXPLAINED_CAUTIONS = ["unexplainedWord", "unexplainedPhrase"];

const CHANGES_BY_PAIN_LEVEL = {
  certain: () => ({ topics: [DISTRESS_TOPIC], isPainful: true }),
  likely: ({ cautions }) => ({ cautions: [...cautions, "likelyPain"] }),
  possible: ({ cautions }) => ({ cautions: [...cautions, "possiblePain"] }),
  unsure: () => ({}),
  none: ({ cautions }) => ({
    cautions: cautions.filter((caution) => !UNEXPLAINED_CAUTIONS.includes(caution))
  })
};

function readLine(text, appLanguage) {
  const line = matchLine(text, appLanguage);
  // The model is trained on diary lines, and its score grows with a longer text.
  if (line.isPainful || text.length > MAX_TEXT_LENGTH) return line;
  return { ...line, ...CHANGES_BY_PAIN_LEVEL[getPainLevel(line)](line) };
}

// One keystroke analyzes the same text for suggestions and for the sketchable word.
let lastCall = null;

/** Returns the result of `matchLine`, with the topics and cautions that the pain model implies. */
export function analyzeLine(text, appLanguage) {
  if (lastCall?.text !== text || lastCall.appLanguage !== appLanguage) {
    lastCall = { text, appLanguage, line: readLine(text, appLanguage) };
  }
  return lastCall.line;
}
