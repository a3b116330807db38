import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useColors } from "../../contexts/ThemeContext";
import { DAYS_PER_WEEK, MAX_WEEK_COUNT, listWeeks } from "../../utils/dates/dates";
import { SMALL_STROKE_WIDTH, getSketchPath } from "../../utils/sketch/pencilPasses";

/**
 * A month as one Svg root. Each sketch keeps its stored path and is placed by a transform, and all
 * blank days share two paths of dots.
 */
function MiniMonth({ month, daysByDate, today, columnWidth, rowHeight }) {
  const colors = useColors();
  const { firstWeekday } = useDateFormat();
  const sketchSize = Math.min(columnWidth, rowHeight);
  const thumbnails = [];
  let pastDots = "";
  let futureDots = "";

  listWeeks(month, firstWeekday).forEach((week, row) =>
    week.forEach((date, column) => {
      if (!date) return;
      const x = (column + 0.5) * columnWidth;
      const y = (row + 0.5) * rowHeight;
      const sketch = daysByDate.get(date)?.sketch;
      const dot = `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;
      if (sketch) {
        thumbnails.push(
          <Path
            key={date}
            d={getSketchPath(sketch)}
            transform={[sketchSize, 0, 0, sketchSize, x - sketchSize / 2, y - sketchSize / 2]}
            testID={`thumbnail-${date}`}
          />
        );
      } else if (date > today) futureDots += dot;
      else pastDots += dot;
    })
  );

  return (
    <Svg
      width={columnWidth * DAYS_PER_WEEK}
      height={rowHeight * MAX_WEEK_COUNT}
      fill="none"
      stroke={colors.text}
      strokeWidth={SMALL_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={{ pointerEvents: "none" }}
      testID={`mini-month-${month}`}
    >
      {thumbnails}
      {pastDots !== "" && <Path d={pastDots} stroke={colors.decoration} strokeWidth={2.2} />}
      {futureDots !== "" && (
        <Path d={futureDots} stroke={colors.decoration} strokeWidth={2} strokeOpacity={0.35} />
      )}
    </Svg>
  );
}

export default memo(MiniMonth);
