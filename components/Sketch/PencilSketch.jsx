import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import { getPencilPasses, listSketchLayers } from "../../utils/sketch/pencilPasses";
import Icon from "../common/Icon";

/** Renders a library, word or finger sketch. A null `sketch` is one that could not be read. */
function PencilSketch({ sketch, size, color, progress, testID }) {
  const colors = useColors();

  if (!sketch) {
    return (
      <View style={[styles.missing, { width: size, height: size }]} testID={testID}>
        <Icon name="help-circle" size={Math.min(size * 0.5, 56)} color={colors.decoration} />
      </View>
    );
  }

  const passes = getPencilPasses(size);
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 1 1"
      fill="none"
      stroke={color ?? colors.text}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.sketch}
      testID={testID}
    >
      {listSketchLayers(sketch, size, progress).flatMap(({ svgPath, widthScale }, layerIndex) =>
        passes.map(({ width, opacity, offset, dashes }, passIndex) => (
          <Path
            key={`${layerIndex}-${passIndex}`}
            d={svgPath}
            strokeWidth={width * widthScale}
            strokeOpacity={opacity}
            strokeDasharray={dashes?.map((length) => length * widthScale)}
            transform={offset && [1, 0, 0, 1, offset[0] * widthScale, offset[1] * widthScale]}
          />
        ))
      )}
    </Svg>
  );
}

export default memo(PencilSketch);

const styles = StyleSheet.create({
  sketch: { pointerEvents: "none" },
  missing: { alignItems: "center", justifyContent: "center" }
});
