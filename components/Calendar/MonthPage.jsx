import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import { useMonthQuery } from "../../hooks/diary/diaryQueries";
import { DAYS_PER_WEEK, MAX_WEEK_COUNT, listWeeks } from "../../utils/dates/dates";
import Card from "../common/Card";
import Notice from "../common/Notice";
import ReadErrorView from "../common/ReadErrorView";
import DayCell, { DAY_NUMBER_HEIGHT } from "./DayCell";
import MonthGrid, { WEEKDAY_ROW_HEIGHT } from "./MonthGrid";

const CARD_PADDING = 4;
const CARD_VERTICAL_SPACE = 32;
// The remaining gap shows that a number belongs to the sketch above it, not the one below.
const SKETCH_FILL_RATIO = 0.88;
// Every month has the same height, so nothing below the grid moves when the month changes.
const MAX_GRID_ASPECT_RATIO = 0.94;
const MIN_GRID_HEIGHT = MAX_WEEK_COUNT * TOUCH_TARGET_SIZE;

function computeLayout(width, height, weekCount) {
  // A narrow screen gives up its margins so that each column stays a full touch target.
  const spareWidth = width - DAYS_PER_WEEK * TOUCH_TARGET_SIZE - 2 * CARD_PADDING;
  const margin = Math.max(0, Math.min(SCREEN_PADDING, spareWidth / 2));
  const columnWidth = (width - 2 * (margin + CARD_PADDING)) / DAYS_PER_WEEK;
  const fittingHeight = height - WEEKDAY_ROW_HEIGHT - CARD_VERTICAL_SPACE;
  const rowHeight =
    Math.max(MIN_GRID_HEIGHT, Math.min(width * MAX_GRID_ASPECT_RATIO, fittingHeight)) / weekCount;
  const sketchSize = Math.floor(
    Math.min(columnWidth - 2, (rowHeight - DAY_NUMBER_HEIGHT) * SKETCH_FILL_RATIO)
  );
  return { margin, rowHeight, sketchSize };
}

/** The card of one month, fitted into `width` by `height`. */
function MonthPage({ month, width, height }) {
  const { t } = useLingui();
  const today = useToday();
  const { firstWeekday } = useDateFormat();
  const isDiaryEmpty = useStoredState((state) => state.months.length === 0);
  const { data, error, refetch } = useMonthQuery(month);
  const weekCount = listWeeks(month, firstWeekday).length;
  const { margin, rowHeight, sketchSize } = computeLayout(width, height, weekCount);

  const renderDay = (date) =>
    data && (
      <DayCell
        date={date}
        {...data.daysByDate.get(date)}
        isToday={date === today}
        isFuture={date > today}
        showsPlaceholder={isDiaryEmpty}
        sketchSize={sketchSize}
      />
    );

  return (
    <View style={[styles.page, { paddingHorizontal: margin }]}>
      <Card radius="large" style={styles.card}>
        {error ? (
          <ReadErrorView onRetry={refetch} />
        ) : (
          <MonthGrid month={month} rowHeight={rowHeight} renderDay={renderDay} />
        )}
      </Card>
      {data?.isDamaged && (
        <Notice
          message={t`Part of this month couldn't be read. It is kept on your phone as it is, and a backup may bring it back.`}
        />
      )}
    </View>
  );
}

export default memo(MonthPage);

const styles = StyleSheet.create({
  page: { gap: 12, paddingTop: 4, paddingBottom: 12 },
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 8 }
});
