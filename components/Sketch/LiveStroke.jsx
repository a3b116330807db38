import usePalette from "../../hooks/sketch/usePalette";
import { renderLiveStroke } from "../../utils/sketch/renderLine";
import { VIEW_BOX } from "../../utils/sketch/viewBox";
import SketchSvg from "./SketchSvg";

/** The stroke under the finger, in its own Svg root so that Android redraws no other stroke. */
export default function LiveStroke({ stroke, size }) {
  const linePaths = renderLiveStroke(stroke, size, usePalette());
  return <SketchSvg linePaths={linePaths} width={size} height={size} viewBox={VIEW_BOX} />;
}
