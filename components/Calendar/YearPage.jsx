import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useMonthRange from "../../hooks/diary/useMonthRange";
import Card from "../common/Card";
import LoadingView from "../common/LoadingView";
import YearGrid from "./YearGrid";
import YearSummary, { YEAR_SUMMARY_HEIGHT } from "./YearSummary";

export default function YearPage({ year, daysByDate: loadedDaysByDate, mode, onMonthPress }) {
  // The empty card is measured first. The deferred render then yields between months.
  const daysByDate = useDeferredValue(loadedDaysByDate, null);
  const { lastMonth } = useMonthRange();
  const [{ width, height }, handleLayout] = useLayoutSize(useSafeFrame());

  return (
    <Card radius="large" style={styles.card}>
      <View style={styles.content} onLayout={handleLayout}>
        {daysByDate ? (
          <>
            <YearGrid
              year={year}
              daysByDate={daysByDate}
              mode={mode}
              width={width}
              height={height - YEAR_SUMMARY_HEIGHT}
              lastMonth={lastMonth}
              onMonthPress={onMonthPress}
            />
            <YearSummary daysByDate={daysByDate} mode={mode} width={width} />
          </>
        ) : (
          <LoadingView />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Below minHeight, as with a notice on a small phone, the screen scrolls.
  card: { flex: 1, minHeight: 400, marginHorizontal: 8 },
  content: { position: "absolute", inset: 10, overflow: "hidden" }
});
