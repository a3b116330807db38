import { hex as getContrastRatio } from "wcag-contrast";
import { DARK_COLORS, LIGHT_COLORS } from "../../constants/colors";

const PAPER_TOKENS = ["background", "surface", "surfaceVariant", "primaryContainer"];
const TEXT_PAIRS = [
  ...["text", "textSecondary", "primary"].flatMap((text) =>
    PAPER_TOKENS.map((paper) => [text, paper])
  ),
  ["onPrimary", "primary"]
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS]
])("the %s theme", (_name, colors) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5:1", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
