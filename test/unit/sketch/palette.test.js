import { hex as getContrast } from "wcag-contrast";
import { DARK_COLORS, LIGHT_COLORS } from "../../../constants/colors";
import { MOODS, PENCIL_NAMES } from "../../../constants/pencils";
import { getPalette } from "../../../utils/sketch/palette";

function getChroma(color) {
  const channels = color.match(/\w\w/g).map((text) => parseInt(text, 16));
  return Math.max(...channels) - Math.min(...channels);
}

describe.each([
  ["light", false, LIGHT_COLORS],
  ["dark", true, DARK_COLORS]
])("the %s palette", (_name, isDark, colors) => {
  const palette = getPalette({ isDark });
  const graphitePalette = getPalette({ isDark, sketchStyle: "graphite" });

  test.each(MOODS)("gives text on the dab of mood %d a contrast of 4.5", (mood) => {
    expect(getContrast(colors.onMoodDab, palette.moodDabs[mood])).toBeGreaterThanOrEqual(4.5);
  });

  test("has a different colour for every pencil", () => {
    expect(new Set(PENCIL_NAMES.map((name) => palette.tones[name].flat)).size).toBe(11);
  });

  test("has no tone more colourful than the text in the graphite style", () => {
    const tones = PENCIL_NAMES.flatMap((name) => Object.values(graphitePalette.tones[name]));
    expect(Math.max(...tones.map(getChroma))).toBeLessThanOrEqual(getChroma(colors.text) + 5);
  });

  test("keeps yellow lighter than brown in the graphite style", () => {
    const { yellow, brown } = graphitePalette.pencils;
    expect(getContrast(yellow, "#000000")).toBeGreaterThan(getContrast(brown, "#000000"));
  });

  test("keeps the mood colours in the graphite style", () => {
    expect(graphitePalette.moods).toEqual(palette.moods);
  });
});
