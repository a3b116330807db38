// Logistic regression with AdaGrad. An example is `{ features, isPainful }`, with a list of strings.
const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.15;
const L2_PENALTY = 0.001;
const INITIAL_SQUARED_GRADIENT = 0.01;
// Favours a frequent feature over a rare one of the same weight.
const FREQUENCY_EXPONENT = 0.3;
const WEIGHT_SCALE = 10;

export const computeScore = (features, weightsByFeature) =>
  features.reduce((sum, feature) => sum + (weightsByFeature.get(feature) ?? 0), 0);

function fitWeights(examples) {
  const weightsByFeature = new Map();
  const squaredGradients = new Map();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { features, isPainful } of examples) {
      const probability = 1 / (1 + Math.exp(-computeScore(features, weightsByFeature)));
      for (const feature of features) {
        const weight = weightsByFeature.get(feature) ?? 0;
        const gradient = probability - Number(isPainful) + L2_PENALTY * weight;
        const squaredSum =
          (squaredGradients.get(feature) ?? INITIAL_SQUARED_GRADIENT) + gradient ** 2;
        squaredGradients.set(feature, squaredSum);
        weightsByFeature.set(feature, weight - (LEARNING_RATE * gradient) / Math.sqrt(squaredSum));
      }
    }
  }
  return weightsByFeature;
}

function selectFeatures(examples, featureCount) {
  const counts = new Map();
  for (const feature of examples.flatMap(({ features }) => features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  const rankedFeatures = [...fitWeights(examples)]
    .map(([feature, weight]) => ({
      feature,
      importance: Math.abs(weight) * counts.get(feature) ** FREQUENCY_EXPONENT
    }))
    .sort((first, second) => second.importance - first.importance);
  return new Set(rankedFeatures.slice(0, featureCount).map(({ feature }) => feature));
}

/** Returns a map from the `featureCount` most telling features of `examples` to integer weights. */
export function trainWeights(examples, featureCount) {
  const selectedFeatures = selectFeatures(examples, featureCount);
  const weightsByFeature = fitWeights(
    examples.map(({ features, isPainful }) => ({
      features: features.filter((feature) => selectedFeatures.has(feature)),
      isPainful
    }))
  );
  return new Map(
    [...weightsByFeature]
      .map(([feature, weight]) => [feature, Math.round(weight * WEIGHT_SCALE)])
      .filter(([, weight]) => weight !== 0)
  );
}
