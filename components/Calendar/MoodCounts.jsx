import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/pencils";
import { useZoom } from "../../contexts/ZoomContext";
import { describeMoodCount } from "../../hooks/calendar/moodDescriptions";
import usePalette from "../../hooks/sketch/usePalette";
import { countMoods } from "../../utils/calendar/countMoods";
import { getMoodFace } from "../../utils/sketch/moods";
import { renderGrid } from "../../utils/sketch/renderGrid";
import AppText from "../common/AppText";
import SketchSvg from "../Sketch/SketchSvg";

const FACE_SIZE = 23;
const FACE_GAP = 3;

/** Each mood's face beside its number of `days`. The faces share one Svg root. */
export default function MoodCounts({ days, width }) {
  const { i18n } = useLingui();
  const zoom = useZoom();
  const palette = usePalette();
  const columnWidth = width / MOODS.length;
  const faceCells = MOODS.map((mood, index) => ({
    sketch: getMoodFace(mood),
    left: (index + 0.5) * columnWidth - FACE_SIZE - FACE_GAP,
    top: 0
  }));

  return (
    <View>
      <SketchSvg {...renderGrid(faceCells, FACE_SIZE, palette)} width={width} height={FACE_SIZE} />
      <View style={styles.counts}>
        {countMoods(days).map((moodCount) => (
          <View
            key={moodCount.mood}
            accessible
            aria-label={describeMoodCount(moodCount, i18n)}
            style={{ width: columnWidth * zoom, paddingLeft: (columnWidth / 2) * zoom }}
          >
            <AppText variant="caption" color="textSecondary" isCompact>
              {moodCount.dayCount}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { position: "absolute", inset: 0, flexDirection: "row", alignItems: "center" }
});
