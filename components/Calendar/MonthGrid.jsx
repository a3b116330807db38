import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useZoom } from "../../contexts/ZoomContext";
import { listWeeks } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import WeekDabs from "./WeekDabs";

const WEEKDAY_ROW_HEIGHT = 32;

/**
 * Weekday names above the weeks of `month`. `renderDay(date)` returns a cell with flex 1. The moods
 * of `daysByDate` are dabbed behind the cells, `numberCenterY` below the top of their row.
 */
export default function MonthGrid({ month, daysByDate, rowHeight, numberCenterY, renderDay }) {
  const { firstWeekday, listWeekdayNames } = useDateFormat();
  const zoom = useZoom();

  return (
    <>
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
      {listWeeks(month, firstWeekday).map((week, row) => (
        <View key={row} style={[styles.week, { height: rowHeight * zoom }]}>
          <WeekDabs
            moods={week.map((date) => daysByDate?.get(date)?.entry.mood)}
            centerY={numberCenterY}
          />
          {week.map((date, column) => (
            <Fragment key={column}>
              {date ? renderDay(date) : <View style={styles.spacer} />}
            </Fragment>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdayRow: { flexDirection: "row", alignItems: "center" },
  weekday: { flex: 1, paddingHorizontal: 0 },
  week: { flexDirection: "row" },
  spacer: { flex: 1 }
});
