import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { DAYS_PER_WEEK } from "../../utils/dates/dates";
import DayCell from "../Calendar/DayCell";
import MonthGrid from "../Calendar/MonthGrid";
import AppText from "../common/AppText";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import Stepper from "../common/Stepper";

const CARD_PADDING = 4;
const SKETCH_TO_COLUMN_RATIO = 0.78;
// A day's number and a gap, so that the number belongs clearly to the sketch above it.
const HEIGHT_BELOW_SKETCH = 26;

/** One of the `months` of listPreviewMonths as it will look, with its first day's line. */
export default function PreviewMonth({ months, initialIndex }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { width, isNarrow } = useSafeFrame();
  const margin = isNarrow ? 8 : SCREEN_PADDING;
  const gridWidth = Math.floor(width - 2 * (margin + CARD_PADDING));
  const sketchSize = Math.round((gridWidth / DAYS_PER_WEEK) * SKETCH_TO_COLUMN_RATIO);
  const { formatMonthAndYear, formatShortDay } = useDateFormat();
  const [index, setIndex] = useState(initialIndex);
  const { month, days } = months[index];
  const [{ entry: firstEntry }] = days;
  const daysByDate = new Map(days.map((day) => [day.entry.date, day]));

  const renderDay = (date) => (
    <DayCell date={date} {...daysByDate.get(date)} sketchSize={sketchSize} />
  );

  return (
    <Card radius="large" style={[styles.card, { marginHorizontal: margin }]}>
      <Stepper
        previousLabel={t`Previous month`}
        nextLabel={t`Next month`}
        onPrevious={index > 0 ? () => setIndex(index - 1) : null}
        onNext={index < months.length - 1 ? () => setIndex(index + 1) : null}
      >
        <AppText
          variant="heading"
          color="textSecondary"
          role="heading"
          isCentered
          isCompact
          style={styles.title}
        >
          {formatMonthAndYear(month)}
        </AppText>
      </Stepper>
      {/* The cells open days, which these are not yet. */}
      <View key={month} aria-hidden testID="preview-month" style={styles.grid}>
        <MonthGrid
          month={month}
          daysByDate={daysByDate}
          width={gridWidth}
          rowHeight={sketchSize + HEIGHT_BELOW_SKETCH}
          sketchSize={sketchSize}
          renderDay={renderDay}
        />
      </View>
      <View accessible style={styles.example}>
        <AppText variant="caption" color="textSecondary" isCompact>
          {formatShortDay(firstEntry.date)}
        </AppText>
        <EntryLine
          text={firstEntry.text}
          variant="handwritingSmall"
          numberOfLines={2}
          style={styles.title}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: CARD_PADDING },
  title: { flex: 1 },
  grid: { pointerEvents: "none" },
  example: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: 14,
    marginTop: 6,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border
  }
}));
