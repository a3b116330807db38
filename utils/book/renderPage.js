// What the HTML writer and the preview both draw.
import { LIGHT_COLORS } from "../../constants/colors";
import { FONTS, HANDWRITING_FONTS } from "../../constants/typography";
import { renderMoodDab } from "../sketch/dab";
import { renderSketch } from "../sketch/renderSketch";
import { VIEW_SIZE, transformPath } from "../sketch/viewBox";
import { PAGE_HEIGHT, PAGE_WIDTH } from "./paper";

export const PAGE_VIEW_BOX = `0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`;

const PATH_RENDERERS = {
  sketch({ sketch, date, x, y, size, renderSize = size }, palette) {
    const options = { date, isPrint: true };
    const { fillPaths, linePaths } = renderSketch(sketch, renderSize, palette, options);
    const matrix = [size / VIEW_SIZE, 0, 0, size / VIEW_SIZE, x, y];
    return [...fillPaths, ...linePaths].map((path) => transformPath(path, matrix));
  },
  dab: ({ mood, x, y, width, height }, palette) => [
    transformPath(renderMoodDab(mood, width, height, palette), [1, 0, 0, 1, x, y])
  ],
  dot: ({ x, y }) => [{ d: `M${x} ${y}h0.1`, stroke: LIGHT_COLORS.textDisabled, strokeWidth: 1.2 }],
  text: () => []
};

/** Returns the paths of everything but the text of a page, in PAGE_VIEW_BOX. */
export function renderPagePaths(elements, palette) {
  return elements.flatMap((element) => PATH_RENDERERS[element.type](element, palette));
}

export const listTextElements = (elements) => elements.filter(({ type }) => type === "text");

/** Returns the family of a text element's `font`, or undefined for the system font. */
export function getFontFamily(font) {
  return font === "caption" ? FONTS.regular : HANDWRITING_FONTS[font].fontFamily;
}
