import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useZoom } from "../../contexts/ZoomContext";
import { ROOT_PROPS } from "../../utils/sketch/renderSketch";

const elementsByPath = new WeakMap();

/** Returns the same element for the same path, so that React skips a path that has not changed. */
function getPathElement(path, index) {
  if (elementsByPath.get(path)?.key !== String(index)) {
    elementsByPath.set(path, <Path key={index} {...path} />);
  }
  return elementsByPath.get(path);
}

/** Draws the renderer's paths in one Svg root. The other props are those of Svg. */
export default function SketchSvg({ fillPaths, linePaths, width, height, ...svgProps }) {
  const zoom = useZoom();
  return (
    <Svg
      {...ROOT_PROPS}
      width={width * zoom}
      height={height * zoom}
      viewBox={`0 0 ${width} ${height}`}
      {...svgProps}
      style={styles.svg}
    >
      {fillPaths?.map(getPathElement)}
      {linePaths.map(getPathElement)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { flexShrink: 0, pointerEvents: "none" }
});
