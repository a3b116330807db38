import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import usePalette from "../../hooks/sketch/usePalette";
import { renderSketch } from "../../utils/sketch/renderSketch";
import { VIEW_BOX } from "../../utils/sketch/viewBox";
import Icon from "../common/Icon";
import SketchSvg from "./SketchSvg";

/**
 * Renders a Sketch or a thumbnail. A null `sketch` is one that could not be read. `date` varies the
 * tilt and the hatching.
 */
function PencilSketch({ sketch, size, date, testID }) {
  const colors = useColors();
  const palette = usePalette();

  if (!sketch) {
    return (
      <View style={[styles.missing, { width: size, height: size }]} testID={testID}>
        <Icon name="help-circle" size={Math.min(size * 0.5, 56)} color={colors.decoration} />
      </View>
    );
  }
  return (
    <SketchSvg
      {...renderSketch(sketch, size, palette, { date })}
      width={size}
      height={size}
      viewBox={VIEW_BOX}
      testID={testID}
    />
  );
}

export default memo(PencilSketch);

const styles = StyleSheet.create({
  missing: { alignItems: "center", justifyContent: "center" }
});
