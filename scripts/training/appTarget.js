import { matchLine } from "../../utils/suggestion/matchLine.js";
import { listPainFeatures } from "../../utils/suggestion/painFeatures.js";

const PREFIX_STRIDE = 3;

const needsPrefix = ({ isPainful, hash }) => !isPainful && hash % PREFIX_STRIDE === 0;

/** Returns `example` cut short as it is typed, so that "My dad" alone does not read as painful. */
function createPrefixExample({ text, hash }) {
  const length = 1 + (Math.floor(hash / 1000) % text.length);
  return { text: text.slice(0, length), isPainful: false, hash, isPrefix: true };
}

/** The pain model of the suggestions. The bundle's size limit determines `featureCount`. */
export const appTarget = {
  name: "app",
  featureCount: 1600,
  ordinarySharesByLevel: { certain: 0.002, likely: 0.02, possible: 0.1, unsure: 0.45 },
  getModelPath: (language) => `locales/${language}/painModel.json`,
  prepareExamples: (examples, language) =>
    examples
      .flatMap((example) =>
        needsPrefix(example) ? [example, createPrefixExample(example)] : example
      )
      .map((example) => {
        const line = matchLine(example.text, language);
        const isMeasured = !line.isPainful && !example.isPrefix;
        return { ...example, features: listPainFeatures(line), isMeasured };
      })
};
