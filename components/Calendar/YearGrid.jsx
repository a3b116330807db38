import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { TEXT_STYLES } from "../../constants/typography";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useZoom } from "../../contexts/ZoomContext";
import { describeMoodCount } from "../../hooks/calendar/moodDescriptions";
import { countMoods } from "../../utils/calendar/countMoods";
import { DAYS_PER_WEEK, MAX_WEEK_COUNT, getMonth, listMonthsOfYear } from "../../utils/dates/dates";
import { groupByMonth } from "../../utils/diary/groupByMonth";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MiniMonth from "./MiniMonth";

const ROW_COUNT = 4;
// Three months in a row leave two gutters, each wider than a day.
const MONTH_WIDTH_RATIO = 0.3;
const MONTH_GAP = 8;
const MAX_ROW_ASPECT_RATIO = 1.15;
const MONTH_NAME_HEIGHT = TEXT_STYLES.handwritingSmall.lineHeight;

/** Spare height first separates a sixth week from the next month's name, and then the weeks. */
function computeRowHeight(weeksHeight, columnWidth) {
  const squareRowHeight = Math.min(weeksHeight / MAX_WEEK_COUNT, columnWidth);
  const spacedRowHeight = Math.min(
    (weeksHeight - MONTH_GAP) / MAX_WEEK_COUNT,
    columnWidth * MAX_ROW_ASPECT_RATIO
  );
  return Math.max(squareRowHeight, spacedRowHeight);
}

/**
 * Twelve months fitted into `width` by `height`. `mode` is "drawings" or "feelings". With
 * `onMonthPress`, the months up to `lastMonth` are buttons and the current one is highlighted.
 */
export default function YearGrid({
  year,
  daysByDate,
  mode,
  width,
  height,
  lastMonth,
  onMonthPress
}) {
  const { t, i18n } = useLingui();
  const today = useToday();
  const zoom = useZoom();
  const { formatMonthName } = useDateFormat();
  const monthWidth = Math.floor(width * MONTH_WIDTH_RATIO);
  const monthHeight = Math.floor(height / ROW_COUNT);
  const columnWidth = monthWidth / DAYS_PER_WEEK;
  const rowHeight = computeRowHeight(monthHeight - MONTH_NAME_HEIGHT, columnWidth);
  const daysByMonth = groupByMonth(daysByDate.values(), ({ entry }) => entry.date);
  const Container = onMonthPress ? Touchable : View;

  function getButtonProps(month) {
    const days = daysByMonth.get(month) ?? [];
    const dayCount = days.length;
    const descriptions =
      mode === "feelings"
        ? countMoods(days)
            .filter((moodCount) => moodCount.dayCount > 0)
            .map((moodCount) => describeMoodCount(moodCount, i18n))
        : [t`${plural(dayCount, { one: "# day drawn", other: "# days drawn" })}`];
    return {
      "aria-label": [formatMonthName(month), ...descriptions].join(", "),
      disabled: month > lastMonth,
      onPress: () => onMonthPress(month)
    };
  }

  return (
    <View style={styles.grid}>
      {listMonthsOfYear(year).map((month) => (
        <Container
          key={month}
          style={{ width: monthWidth * zoom, height: monthHeight * zoom }}
          {...(onMonthPress && getButtonProps(month))}
        >
          <AppText
            variant="handwritingSmall"
            color={onMonthPress && month === getMonth(today) ? "primary" : "textSecondary"}
            maxScale={1}
            numberOfLines={1}
          >
            {formatMonthName(month)}
          </AppText>
          <MiniMonth
            month={month}
            daysByDate={daysByDate}
            mode={mode}
            today={today}
            columnWidth={columnWidth}
            rowHeight={rowHeight}
          />
        </Container>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" }
});
