import { memo } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useColors } from "../../contexts/ThemeContext";
import usePalette from "../../hooks/sketch/usePalette";
import { DAYS_PER_WEEK, MAX_WEEK_COUNT, listWeeks } from "../../utils/dates/dates";
import { toDotData } from "../../utils/sketch/curves";
import { renderDabGrid } from "../../utils/sketch/dab";
import { renderGrid } from "../../utils/sketch/renderGrid";
import SketchSvg from "../Sketch/SketchSvg";

/**
 * A month as one Svg root. `mode` is "drawings" or "feelings". Days with nothing to show in that
 * mode share two paths of dots.
 */
function MiniMonth({ month, daysByDate, today, columnWidth, rowHeight, mode = "drawings" }) {
  const colors = useColors();
  const palette = usePalette();
  const { firstWeekday } = useDateFormat();
  const size = Math.min(columnWidth, rowHeight);
  const showsMoods = mode === "feelings";
  const cells = [];
  let pastDots = "";
  let futureDots = "";

  listWeeks(month, firstWeekday).forEach((week, row) =>
    week.forEach((date, column) => {
      if (!date) return;
      const x = (column + 0.5) * columnWidth;
      const y = (row + 0.5) * rowHeight;
      const day = daysByDate.get(date);
      if (showsMoods ? day?.entry.mood : day?.sketch) {
        cells.push({
          sketch: day.sketch,
          mood: day.entry.mood,
          left: x - size / 2,
          top: y - size / 2,
          testID: `thumbnail-${date}`
        });
        return;
      }
      if (date > today) futureDots += toDotData(x, y);
      else pastDots += toDotData(x, y);
    })
  );

  const { fillPaths, linePaths } = showsMoods
    ? { linePaths: renderDabGrid(cells, size, palette) }
    : renderGrid(cells, size, palette);
  const dotPaths = [
    { d: pastDots, stroke: colors.decoration, strokeWidth: 2.2 },
    { d: futureDots, stroke: colors.decoration, strokeWidth: 2, strokeOpacity: 0.35 }
  ].filter((path) => path.d !== "");

  return (
    <SketchSvg
      fillPaths={fillPaths}
      linePaths={[...linePaths, ...dotPaths]}
      width={columnWidth * DAYS_PER_WEEK}
      height={rowHeight * MAX_WEEK_COUNT}
      testID={`mini-month-${month}`}
    />
  );
}

export default memo(MiniMonth);
