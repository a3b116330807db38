import { memo } from "react";
import usePalette from "../../hooks/sketch/usePalette";
import { MIN_LARGE_SIZE, renderSketch } from "../../utils/sketch/renderSketch";
import { VIEW_BOX } from "../../utils/sketch/viewBox";
import SketchSvg from "./SketchSvg";

/** A sketch that is being drawn. Its strokes stay where they were drawn, at any `size`. */
function CanvasSketch({ sketch, size, testID }) {
  const paths = renderSketch(sketch, Math.max(size, MIN_LARGE_SIZE), usePalette());
  return <SketchSvg {...paths} width={size} height={size} viewBox={VIEW_BOX} testID={testID} />;
}

export default memo(CanvasSketch);
