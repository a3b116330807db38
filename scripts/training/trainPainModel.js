import { computeScore } from "../../utils/suggestion/painScore.js";
import { trainWeights } from "./logisticRegression.js";

const FOLD_COUNT = 5;

/** Gives each of `examples` the `score` of a model that was trained without its fold. */
function crossValidate(examples, featureCount) {
  return Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const isInFold = ({ hash }) => hash % FOLD_COUNT === foldIndex;
    const trainingExamples = examples.filter((example) => !isInFold(example));
    const weightsByFeature = trainWeights(trainingExamples, featureCount);
    return examples
      .filter(isInFold)
      .map((example) => ({ ...example, score: computeScore(example.features, weightsByFeature) }));
  });
}

/** Returns the levels whose `minScore` the given share of the ordinary `scoredExamples` reaches. */
function calibrateLevels(scoredExamples, ordinarySharesByLevel) {
  const scores = scoredExamples
    .filter(({ isPainful }) => !isPainful)
    .map(({ score }) => score)
    .sort((first, second) => second - first);
  return Object.entries(ordinarySharesByLevel).map(([name, share]) => ({
    name,
    minScore: Number(scores[Math.floor(scores.length * share)].toFixed(2))
  }));
}

/** Joins the features of each weight, so that the file reads from most painful to most ordinary. */
function groupFeatures(weightsByFeature) {
  const weights = [...new Set(weightsByFeature.values())].sort((first, second) => second - first);
  const features = [...weightsByFeature.keys()].sort();
  return weights.map((weight) => ({
    weight,
    features: features.filter((feature) => weightsByFeature.get(feature) === weight).join(" ")
  }));
}

/**
 * Trains on `examples` (`{ features, isPainful, hash, isMeasured }`). Returns the `model` and the
 * cross-validated `scoredExamples`, which are those with `isMeasured`.
 */
export function trainPainModel(examples, { featureCount, ordinarySharesByLevel }) {
  const scoredExamples = crossValidate(examples, featureCount).filter(
    ({ isMeasured }) => isMeasured
  );
  const model = {
    levels: calibrateLevels(scoredExamples, ordinarySharesByLevel),
    groups: groupFeatures(trainWeights(examples, featureCount))
  };
  return { model, scoredExamples };
}
