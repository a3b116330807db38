/** How likely a phrase is to be painful. The values are the level names of pain-model.json. */
export const PainLevel = Object.freeze({
  CERTAIN: "certain",
  LIKELY: "likely",
  POSSIBLE: "possible",
  UNSURE: "unsure",
  NONE: "none"
});

/** A linear classifier for painful wording that no care pattern has. See docs/pain-model.md. */
export class PainModel {
  #levels;
  #weightsByFeature = new Map();

  constructor({ levels, groups }) {
    this.#levels = levels;
    for (const { weight, features } of groups) {
      for (const feature of features.split(" ")) this.#weightsByFeature.set(feature, weight);
    }
  }

  /** Returns the `PainLevel` of the result of `listPainFeatures`. */
  getLevel(features) {
    let weightSum = 0;
    for (const feature of features) weightSum += this.#weightsByFeature.get(feature) ?? 0;
    const score = weightSum / Math.sqrt(features.size);
    return this.#levels.find(({ minScore }) => score >= minScore)?.name ?? PainLevel.NONE;
  }
}
