import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useZoom } from "../../contexts/ZoomContext";
import usePalette from "../../hooks/sketch/usePalette";
import { renderDabRow } from "../../utils/sketch/dab";
import { ROOT_PROPS } from "../../utils/sketch/renderSketch";
import { DAY_NUMBER_HEIGHT } from "./DayNumber";

// The widths stretch with the grid's columns.
const DAB_LAYOUT = { columnWidth: 48, width: 32, height: DAY_NUMBER_HEIGHT + 1 };

/** The dabs behind the numbers of a week, in one Svg root. `moods` has an item for each column. */
export default function WeekDabs({ moods, centerY }) {
  const zoom = useZoom();
  const paths = renderDabRow(moods, DAB_LAYOUT, usePalette());
  const { columnWidth, height } = DAB_LAYOUT;
  if (paths.length === 0) return null;

  return (
    <View style={[styles.frame, { top: (centerY - height / 2) * zoom }]}>
      <Svg
        {...ROOT_PROPS}
        width="100%"
        height={height * zoom}
        viewBox={`0 0 ${columnWidth * moods.length} ${height}`}
        preserveAspectRatio="none"
      >
        {paths.map((path) => (
          <Path key={path.stroke} {...path} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Handwritten digits lean to the right and sit low in their line.
  frame: { position: "absolute", left: 1.5, right: -1.5, marginTop: 0.5, pointerEvents: "none" }
});
