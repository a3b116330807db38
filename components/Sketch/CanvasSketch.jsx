import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import usePalette from "../../hooks/sketch/usePalette";
import { MIN_LARGE_SIZE, renderSketch } from "../../utils/sketch/renderSketch";
import { VIEW_BOX } from "../../utils/sketch/viewBox";
import SketchSvg from "./SketchSvg";

const MAX_RECENT_PATH_COUNT = 48;

const elementsByPath = new WeakMap();

/** Returns the same element for the same path, so that React skips a path that has not changed. */
function getPathElement(path, index) {
  if (elementsByPath.get(path)?.key !== String(index)) {
    elementsByPath.set(path, <Path key={index} {...path} />);
  }
  return elementsByPath.get(path);
}

function CanvasLayer({ paths, size }) {
  if (paths.length === 0) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <SketchSvg width={size} height={size} viewBox={VIEW_BOX}>
        {paths.map(getPathElement)}
      </SketchSvg>
    </View>
  );
}

/**
 * A sketch that is being drawn. Its strokes stay where they were drawn, at any `size`. Android
 * redraws an Svg root whole, so the fills, the older strokes and the latest ones each have their own.
 */
function CanvasSketch({ sketch, size, testID }) {
  const palette = usePalette();
  const { fillPaths, linePaths } = renderSketch(sketch, Math.max(size, MIN_LARGE_SIZE), palette);
  const recentIndex = linePaths.length - (linePaths.length % MAX_RECENT_PATH_COUNT);
  return (
    <View style={[styles.frame, { width: size, height: size }]} testID={testID}>
      <CanvasLayer paths={fillPaths} size={size} />
      <CanvasLayer paths={linePaths.slice(0, recentIndex)} size={size} />
      <CanvasLayer paths={linePaths.slice(recentIndex)} size={size} />
    </View>
  );
}

export default memo(CanvasSketch);

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" }
});
