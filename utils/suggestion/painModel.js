// A linear classifier for painful wording that no care list has. See docs/pain-model.md.
import { loadWordData } from "../../locales/wordData.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { listPainFeatures } from "./painFeatures.js";
import { computeScore } from "./painScore.js";
import { splitList } from "./tokenize.js";

export const getPainModel = memoizeByKey((language) => {
  const { levels, groups } = loadWordData(language, "painModel");
  const weightsByFeature = new Map();
  for (const { weight, features } of groups) {
    for (const feature of splitList(features)) weightsByFeature.set(feature, weight);
  }
  return { levels, weightsByFeature };
});

/** Returns "certain", "likely", "possible", "unsure" or "none" for the `matchLine` result `line`. */
export function getPainLevel(line) {
  const { levels, weightsByFeature } = getPainModel(line.language);
  const score = computeScore(listPainFeatures(line), weightsByFeature);
  return levels.find(({ minScore }) => score >= minScore)?.name ?? "none";
}
