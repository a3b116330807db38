/** Returns the value of each of `features`. It keeps the scores of long and short lines comparable. */
export const getFeatureValue = (features) => 1 / Math.sqrt(features.size);

/** Returns the score of the set `features`. A higher one is more likely to be painful. */
export function computeScore(features, weightsByFeature) {
  let weightSum = 0;
  features.forEach((feature) => {
    weightSum += weightsByFeature.get(feature) ?? 0;
  });
  return weightSum * getFeatureValue(features);
}
