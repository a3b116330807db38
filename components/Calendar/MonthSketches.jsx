import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import usePalette from "../../hooks/sketch/usePalette";
import { DAYS_PER_WEEK, listWeeks } from "../../utils/dates/dates";
import { renderNumberDabs } from "../../utils/sketch/dab";
import { renderHatchedGrid } from "../../utils/sketch/renderHatchedGrid";
import SketchSvg from "../Sketch/SketchSvg";
import { useDayNumberHeight } from "./DayNumber";

// A dab grows with its number, which is dark in both themes and unreadable beside the dab.
const DAB_MARGIN = { x: 8, y: 0.5 };
// Handwritten digits lean to the right and sit low in their line.
const DAB_OFFSET = { x: 1.5, y: 0.5 };

/**
 * The sketches and mood dabs of a month in one Svg root, which costs far less than one for each day.
 * The sketches of `excludedDates` are left to their cells.
 */
function MonthSketches({ month, daysByDate, excludedDates, width, rowHeight, sketchSize }) {
  const palette = usePalette();
  const { firstWeekday } = useDateFormat();
  const numberHeight = useDayNumberHeight();
  const weeks = listWeeks(month, firstWeekday);
  const columnWidth = width / DAYS_PER_WEEK;
  const dabHeight = numberHeight + 2 * DAB_MARGIN.y;
  const dabWidth = numberHeight + 2 * DAB_MARGIN.x;
  const sketchCells = [];
  const dabCells = [];

  weeks.forEach((week, row) =>
    week.forEach((date, column) => {
      const day = daysByDate.get(date);
      if (!day) return;
      // A sketch and its number are centred in the cell together.
      const centerX = (column + 0.5) * columnWidth;
      const centerY = (row + 0.5) * rowHeight;
      dabCells.push({
        mood: day.entry.mood,
        left: centerX - dabWidth / 2 + DAB_OFFSET.x,
        top: centerY + (sketchSize - dabHeight) / 2 + DAB_OFFSET.y
      });
      if (!day.sketch || excludedDates?.has(date)) return;
      sketchCells.push({
        sketch: day.sketch,
        date,
        left: centerX - sketchSize / 2,
        top: centerY - (sketchSize + numberHeight) / 2,
        testID: `sketch-${date}`
      });
    })
  );

  const { fillPaths, linePaths } = renderHatchedGrid(sketchCells, sketchSize, palette);
  return (
    <View style={styles.frame}>
      <SketchSvg
        fillPaths={[...renderNumberDabs(dabCells, dabWidth, dabHeight, palette), ...fillPaths]}
        linePaths={linePaths}
        width={width}
        height={Math.ceil(rowHeight * weeks.length)}
        testID={`month-sketches-${month}`}
      />
    </View>
  );
}

export default memo(MonthSketches);

const styles = StyleSheet.create({
  frame: { position: "absolute", pointerEvents: "none" }
});
