export const FAKE_SVG_PATH =
  "M0.5 0.1 L0.62 0.38 L0.9 0.4 L0.68 0.6 L0.76 0.9 L0.5 0.73 L0.24 0.9 L0.32 0.6 L0.1 0.4 L0.38 0.38 L0.5 0.1";

const VARIANT_COLORS = ["yellow", "orange", "blue", "pink"];

/**
 * Draws a star for any word, in one colour for each variant. "xyzzy" is rejected, "down" is
 * unavailable, "slow" never answers.
 */
export function createFakeSketchService() {
  return {
    async requestSketch({ word, variant = 0 }) {
      if (word === "xyzzy") return { error: "rejected" };
      if (word === "down") return { error: "unavailable" };
      if (word === "slow") return new Promise(() => {});
      const variantCount = VARIANT_COLORS.length;
      const fills = [{ color: VARIANT_COLORS[variant % variantCount], svgPath: FAKE_SVG_PATH }];
      return { word, svgPath: FAKE_SVG_PATH, fills, variantCount };
    }
  };
}
