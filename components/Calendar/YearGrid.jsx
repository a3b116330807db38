import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { DAYS_PER_WEEK, MAX_WEEK_COUNT, getMonth, listMonthsOfYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MiniMonth from "./MiniMonth";

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const COLUMN_GAP = 10;
// The month name and the gap below the last week.
const MONTH_TITLE_SPACE = 27;

/**
 * Twelve months fitted into `width` by `height`. With `onMonthPress`, the months up to `lastMonth`
 * are buttons and the current one is highlighted.
 */
export default function YearGrid({ year, daysByDate, width, height, lastMonth, onMonthPress }) {
  const { t } = useLingui();
  const today = useToday();
  const { formatMonthName } = useDateFormat();
  const monthWidth = Math.floor((width - COLUMN_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const monthHeight = Math.floor(height / ROW_COUNT);
  const entryMonths = [...daysByDate.keys()].map(getMonth);
  const Container = onMonthPress ? Touchable : View;

  function getButtonProps(month) {
    const dayCount = entryMonths.filter((entryMonth) => entryMonth === month).length;
    return {
      "aria-label": [
        formatMonthName(month),
        t`${plural(dayCount, { one: "# day drawn", other: "# days drawn" })}`
      ].join(", "),
      disabled: month > lastMonth,
      onPress: () => onMonthPress(month)
    };
  }

  return (
    <View style={[styles.grid, { width }]}>
      {listMonthsOfYear(year).map((month) => (
        <Container
          key={month}
          style={{ width: monthWidth, height: monthHeight }}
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
            today={today}
            columnWidth={monthWidth / DAYS_PER_WEEK}
            rowHeight={(monthHeight - MONTH_TITLE_SPACE) / MAX_WEEK_COUNT}
          />
        </Container>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" }
});
