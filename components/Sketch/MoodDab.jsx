import { memo } from "react";
import { StyleSheet, View } from "react-native";
import usePalette from "../../hooks/sketch/usePalette";
import { renderMoodDab } from "../../utils/sketch/dab";
import SketchSvg from "./SketchSvg";

/** The colour of `mood`, centred behind its siblings. Text on it must use the `text` colour. */
function MoodDab({ mood, width, height }) {
  const path = renderMoodDab(mood, width, height, usePalette());
  return (
    <View style={styles.frame}>
      <SketchSvg linePaths={[path]} width={width} height={height} testID={`mood-dab-${mood}`} />
    </View>
  );
}

export default memo(MoodDab);

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" }
});
