import { memo, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import useChangedDates from "../../hooks/calendar/useChangedDates";
import useIsDiaryEmpty from "../../hooks/calendar/useIsDiaryEmpty";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { useMonthQuery } from "../../hooks/diary/diaryQueries";
import { DAYS_PER_WEEK, getMonth, listWeeks } from "../../utils/dates/dates";
import Card from "../common/Card";
import ReadErrorView from "../common/ReadErrorView";
import DamageNotice from "./DamageNotice";
import DayCell from "./DayCell";
import { useDayNumberHeight } from "./DayNumber";
import MonthGrid from "./MonthGrid";
import OnThisDay from "./OnThisDay";

const CARD_PADDING = 4;
// The remaining gap shows that a number belongs to the sketch above it, not the one below.
const SKETCH_FILL_RATIO = 0.9;
// The weeks take `heightRatio` of the screen, but leave `reservedHeight` to the rest of it. The
// memory reserves none, because it scrolls with the grid.
const GRIDS = {
  abovePrompt: { heightRatio: 0.5, reservedHeight: 404, minRowHeight: TOUCH_TARGET_SIZE },
  aboveStatusCard: { heightRatio: 0.5, reservedHeight: 330, minRowHeight: TOUCH_TARGET_SIZE },
  aboveMemory: { heightRatio: 0.5, reservedHeight: 0, minRowHeight: 50 },
  alone: { heightRatio: 0.6, reservedHeight: 250, minRowHeight: 50 }
};

function selectGrid({ isDiaryEmpty, hasStatusCard, isCurrentMonth }) {
  if (isDiaryEmpty) return GRIDS.abovePrompt;
  if (hasStatusCard) return GRIDS.aboveStatusCard;
  return isCurrentMonth ? GRIDS.aboveMemory : GRIDS.alone;
}

function computeLayout({ width, height }, grid, weekCount, numberHeight) {
  // A narrow screen gives up its margins so that each column stays a full touch target.
  const spareWidth = width - DAYS_PER_WEEK * TOUCH_TARGET_SIZE - 2 * CARD_PADDING;
  const margin = Math.max(0, Math.min(SCREEN_PADDING, spareWidth / 2));
  const gridWidth = Math.floor(width - 2 * (margin + CARD_PADDING));
  const weeksHeight = Math.min(height * grid.heightRatio, height - grid.reservedHeight);
  const rowHeight = Math.max(grid.minRowHeight, weeksHeight / weekCount);
  const sketchSize = Math.floor(
    Math.min(gridWidth / DAYS_PER_WEEK - 2, (rowHeight - numberHeight) * SKETCH_FILL_RATIO)
  );
  return { margin, gridWidth, rowHeight, sketchSize };
}

/** The card of one month. Unless `hasStatusCard`, the current month has "On this day" below it. */
function MonthPage({ month, hasStatusCard }) {
  const today = useToday();
  const { firstWeekday } = useDateFormat();
  const frame = useSafeFrame();
  const isDiaryEmpty = useIsDiaryEmpty();
  const numberHeight = useDayNumberHeight();
  const scrollViewRef = useRef(null);
  const { data, error, refetch } = useMonthQuery(month);
  // Only a sketch that is saved while the month is on screen draws itself.
  const animatedDates = useChangedDates(data?.daysByDate);
  const isCurrentMonth = month === getMonth(today);
  const { margin, gridWidth, rowHeight, sketchSize } = computeLayout(
    frame,
    selectGrid({ isDiaryEmpty, hasStatusCard, isCurrentMonth }),
    listWeeks(month, firstWeekday).length,
    numberHeight
  );

  const renderDay = (date) =>
    data && (
      <DayCell
        date={date}
        {...data.daysByDate.get(date)}
        isAnimated={animatedDates.has(date)}
        isToday={date === today}
        isFuture={date > today}
        showsPlaceholder={data.daysByDate.size === 0}
        sketchSize={sketchSize}
      />
    );

  if (error) return <ReadErrorView onRetry={refetch} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
    >
      {data?.isDamaged && <DamageNotice scope="month" />}
      <Card radius="large" style={styles.card}>
        <MonthGrid
          month={month}
          daysByDate={data?.daysByDate}
          excludedDates={animatedDates}
          width={gridWidth}
          rowHeight={rowHeight}
          sketchSize={sketchSize}
          renderDay={renderDay}
        />
      </Card>
      {!hasStatusCard && isCurrentMonth && (
        <OnThisDay onExpanded={({ y }) => scrollViewRef.current.scrollTo({ y })} />
      )}
    </ScrollView>
  );
}

export default memo(MonthPage);

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 4, paddingBottom: 8 },
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 8 }
});
