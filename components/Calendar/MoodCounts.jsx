import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/pencils";
import { useZoom } from "../../contexts/ZoomContext";
import { describeMoodCount } from "../../hooks/calendar/moodDescriptions";
import usePalette from "../../hooks/sketch/usePalette";
import { countMoods } from "../../utils/calendar/countMoods";
import { getMoodFace } from "../../utils/sketch/moods";
import { renderSketch } from "../../utils/sketch/renderSketch";
import { VIEW_SIZE, transformPath } from "../../utils/sketch/viewBox";
import AppText from "../common/AppText";
import SketchSvg from "../Sketch/SketchSvg";

const FACE_SIZE = 22;
const FACE_GAP = 3;

/** Returns the paths of the face of `mood` in points, starting at `left`. */
function renderFace(mood, left, palette) {
  const { fillPaths, linePaths } = renderSketch(getMoodFace(mood), FACE_SIZE, palette);
  const scale = FACE_SIZE / VIEW_SIZE;
  const matrix = [scale, 0, 0, scale, left, 0];
  return [...fillPaths, ...linePaths].map((path) => transformPath(path, matrix));
}

/** Each mood's face beside its number of `days`. The faces share one Svg root. */
export default function MoodCounts({ days, width }) {
  const { i18n } = useLingui();
  const zoom = useZoom();
  const palette = usePalette();
  const columnWidth = width / MOODS.length;
  const facePaths = MOODS.flatMap((mood, index) =>
    renderFace(mood, (index + 0.5) * columnWidth - FACE_SIZE - FACE_GAP, palette)
  );

  return (
    <View>
      <SketchSvg linePaths={facePaths} width={width} height={FACE_SIZE} />
      <View style={styles.counts}>
        {countMoods(days).map((moodCount) => (
          <View
            key={moodCount.mood}
            accessible
            aria-label={describeMoodCount(moodCount, i18n)}
            style={{ width: columnWidth * zoom, paddingLeft: (columnWidth / 2) * zoom }}
          >
            <AppText variant="caption" color="textSecondary" isCompact maxScale={1}>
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
