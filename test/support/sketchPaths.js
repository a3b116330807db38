import { screen } from "@testing-library/react-native";
import { getPalette } from "../../utils/sketch/palette";
import { getSketchParts, renderSketch } from "../../utils/sketch/renderSketch";
import { toSvgPath } from "../../utils/sketch/svgPath";

/**
 * Returns the centre lines of the sketch with `testId` as stored paths. Fails unless the native
 * paths on the screen are the rendering of that sketch.
 */
export function getSketchPaths(testId) {
  const svg = screen.getByTestId(testId);
  let component = svg;
  while (!component.props.sketch) component = component.parent;
  const { sketch, size, date } = component.props;

  const { fillPaths, linePaths } = renderSketch(sketch, size, getPalette(), { date });
  const nativePaths = svg.findAll((node) => node.type === "RNSVGPath");
  expect(nativePaths.map((path) => path.props.d)).toEqual(
    [...fillPaths, ...linePaths].map((path) => path.d)
  );
  return getSketchParts(sketch, size).lines.map((line) => line.svgPath ?? toSvgPath(line.points));
}
