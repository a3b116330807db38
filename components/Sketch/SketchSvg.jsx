import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useZoom } from "../../contexts/ZoomContext";
import { ROOT_PROPS } from "../../utils/sketch/renderSketch";

const toPathElement = (path, index) => <Path key={index} {...path} />;

/** Draws the renderer's paths, and then `children`, in one Svg root. */
export default function SketchSvg({
  fillPaths,
  linePaths,
  width,
  height,
  viewBox = `0 0 ${width} ${height}`,
  testID,
  children
}) {
  const zoom = useZoom();
  return (
    <Svg
      {...ROOT_PROPS}
      width={width * zoom}
      height={height * zoom}
      viewBox={viewBox}
      testID={testID}
      style={styles.svg}
    >
      {fillPaths?.map(toPathElement)}
      {linePaths?.map(toPathElement)}
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { flexShrink: 0, pointerEvents: "none" }
});
