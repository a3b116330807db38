import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useZoom } from "../../contexts/ZoomContext";
import { listWeeks } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import MonthSketches from "./MonthSketches";

const WEEKDAY_ROW_HEIGHT = 32;

/**
 * Weekday names above the weeks of `month`. `renderDay(date)` returns a cell one column wide, which
 * leaves `sketchSize` above its number: MonthSketches draws `daysByDate` behind the cells.
 */
export default function MonthGrid({ renderDay, ...sketchesProps }) {
  const { month, daysByDate, width, rowHeight } = sketchesProps;
  const { firstWeekday, listWeekdayNames } = useDateFormat();
  const zoom = useZoom();

  return (
    <View style={[styles.grid, { width: width * zoom }]}>
      <View style={[styles.weekdayRow, { height: WEEKDAY_ROW_HEIGHT * zoom }]} aria-hidden>
        {listWeekdayNames().map((name) => (
          <AppText
            maxScale={1.1}
            key={name}
            variant="handwritingSmall"
            color="textSecondary"
            isCentered
            isCompact
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View>
        {daysByDate?.size > 0 && <MonthSketches {...sketchesProps} />}
        {listWeeks(month, firstWeekday).map((week, row) => (
          <View key={row} style={[styles.week, { height: rowHeight * zoom }]}>
            {week.map((date, column) => (
              <Fragment key={column}>
                {date ? renderDay(date) : <View style={styles.spacer} />}
              </Fragment>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: "center" },
  weekdayRow: { flexDirection: "row", alignItems: "center" },
  weekday: { flex: 1, paddingHorizontal: 0 },
  week: { flexDirection: "row" },
  spacer: { flex: 1 }
});
