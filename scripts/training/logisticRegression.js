// Logistic regression with AdaGrad. An example is `{ features, isPainful }`, with a set of strings.
import { computeScore, getFeatureValue } from "../../utils/suggestion/painScore.js";

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.4;
const L2_PENALTY = 0.0001;
const INITIAL_SQUARED_GRADIENT = 0.001;
// Favours a frequent feature over a rare one of the same weight.
const FREQUENCY_EXPONENT = 0.3;
const WEIGHT_SCALE = 3;

function fitWeights(examples, isFeatureUsed) {
  const weightsByFeature = new Map();
  const squaredSums = new Map();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { features, isPainful } of examples) {
      const probability = 1 / (1 + Math.exp(-computeScore(features, weightsByFeature)));
      const lossGradient = (probability - Number(isPainful)) * getFeatureValue(features);
      for (const feature of [...features].filter(isFeatureUsed)) {
        const weight = weightsByFeature.get(feature) ?? 0;
        const gradient = lossGradient + L2_PENALTY * weight;
        const squaredSum = (squaredSums.get(feature) ?? INITIAL_SQUARED_GRADIENT) + gradient ** 2;
        squaredSums.set(feature, squaredSum);
        weightsByFeature.set(feature, weight - (LEARNING_RATE * gradient) / Math.sqrt(squaredSum));
      }
    }
  }
  return weightsByFeature;
}

function selectFeatures(examples, featureCount) {
  const counts = new Map();
  for (const { features } of examples) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  const rankedFeatures = [...fitWeights(examples, () => true)]
    .map(([feature, weight]) => ({
      feature,
      importance: Math.abs(weight) * counts.get(feature) ** FREQUENCY_EXPONENT
    }))
    .sort((first, second) => second.importance - first.importance);
  return new Set(rankedFeatures.slice(0, featureCount).map(({ feature }) => feature));
}

/** Returns a map from the `featureCount` most informative features to integer weights. */
export function trainWeights(examples, featureCount) {
  const selectedFeatures = selectFeatures(examples, featureCount);
  return new Map(
    [...fitWeights(examples, (feature) => selectedFeatures.has(feature))]
      .map(([feature, weight]) => [feature, Math.round(weight * WEIGHT_SCALE)])
      .filter(([, weight]) => weight !== 0)
  );
}
