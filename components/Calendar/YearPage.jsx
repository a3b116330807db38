import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useMonthRange from "../../hooks/diary/useMonthRange";
import AppText from "../common/AppText";
import Card from "../common/Card";
import LoadingView from "../common/LoadingView";
import YearGrid from "./YearGrid";

const MARGIN = 8;
const PADDING = 12;
// The bars, paddings and day count around the grid. An exact estimate saves a second render.
const SURROUNDING_HEIGHT = 186;

export default function YearPage({ year, daysByDate: loadedDaysByDate, onMonthPress }) {
  const { t } = useLingui();
  // A deferred render yields between months, so that a year of large drawings blocks no touch.
  const daysByDate = useDeferredValue(loadedDaysByDate);
  const dayCount = daysByDate?.size;
  const frame = useSafeFrame();
  const { lastMonth } = useMonthRange();
  const [size, handleLayout] = useLayoutSize({
    width: frame.width - 2 * (MARGIN + PADDING),
    height: frame.height - SURROUNDING_HEIGHT
  });

  return (
    <Card radius="large" style={styles.card}>
      <View style={styles.grid} onLayout={handleLayout}>
        {daysByDate ? (
          <YearGrid
            year={year}
            daysByDate={daysByDate}
            {...size}
            lastMonth={lastMonth}
            onMonthPress={onMonthPress}
          />
        ) : (
          <LoadingView />
        )}
      </View>
      <View style={styles.footer}>
        {daysByDate && (
          <AppText variant="handwritingSmall" color="textSecondary" isCentered isCompact>
            {dayCount > 0
              ? t`${plural(dayCount, { one: "# day drawn", other: "# days drawn" })}`
              : t`A blank page, ready for you`}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: MARGIN, padding: PADDING },
  grid: { flex: 1 },
  footer: { height: 34, justifyContent: "flex-end" }
});
