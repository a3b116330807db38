import { MAX_TEXT_LENGTH } from "../../constants/limits.js";
import { DISTRESS_TOPIC } from "./careTopics.js";
import { removeMatchedWords } from "./findMatches.js";
import { matchLine } from "./matchLine.js";
import { getPainLevel } from "./painModel.js";
import { FILLER_CLASS } from "./wordClasses.js";

// Cautions for a mere lack of positive evidence, which the pain model can supply.
const OVERRULED_CAUTIONS = ["unexplainedWord", "unexplainedPhrase", "relative"];
const CAUTIONS_BY_PAIN_LEVEL = {
  likely: "likelyPain",
  possible: "possiblePain",
  unsure: "unsurePain"
};

/** A line about who someone is gets no consoling drawing on the model's evidence alone. */
function limitPainLevel(painLevel, { cueMatches }) {
  const isConsoling = painLevel === "certain" || painLevel === "likely";
  return isConsoling && cueMatches.some(({ entry }) => entry.isIdentity) ? "possible" : painLevel;
}

function applyPainLevel(line, painLevel) {
  if (painLevel === "certain") return { ...line, topics: [DISTRESS_TOPIC], isPainful: true };
  const cautions =
    painLevel === "none"
      ? line.cautions.filter((caution) => !OVERRULED_CAUTIONS.includes(caution))
      : [...line.cautions, CAUTIONS_BY_PAIN_LEVEL[painLevel]];
  return { ...line, cautions };
}

const isFiller = ({ isDelimiter, readings }) =>
  isDelimiter || readings.some(({ form }) => form === FILLER_CLASS);

/** Tests for a line of one cue and fillers, which leaves nothing to judge: "Our anniversary". */
const isSingleCue = ({ words, cueMatches }) =>
  cueMatches.some(
    (match) => match.entry.weights && removeMatchedWords(words, [match]).every(isFiller)
  );

function readLine(text, appLanguage) {
  const line = matchLine(text, appLanguage);
  if (line.isPainful || isSingleCue(line)) return line;
  // The model is calibrated on diary lines, and not on the longer texts of an import.
  if (text.length > MAX_TEXT_LENGTH) return line;
  return applyPainLevel(line, limitPainLevel(getPainLevel(line), line));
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
