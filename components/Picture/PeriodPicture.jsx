import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { getDayNumber, getYear } from "../../utils/dates/dates";
import MonthGrid from "../Calendar/MonthGrid";
import YearGrid from "../Calendar/YearGrid";
import AppText from "../common/AppText";
import EntryLine from "../common/EntryLine";
import PencilSketch from "../Sketch/PencilSketch";
import PictureFrame, { PICTURE_CONTENT_WIDTH } from "./PictureFrame";

const YEAR_GRID_HEIGHT = 500;
const MONTH_SKETCH_SIZE = 44;

export function YearPicture({ period, data: { daysByDate }, ...frameProps }) {
  const { t } = useLingui();
  const dayCount = daysByDate.size;
  return (
    <PictureFrame
      title={period}
      subtitle={t`${plural(dayCount, { one: "# day drawn", other: "# days drawn" })}`}
      {...frameProps}
    >
      <YearGrid
        year={period}
        daysByDate={daysByDate}
        width={PICTURE_CONTENT_WIDTH}
        height={YEAR_GRID_HEIGHT}
      />
    </PictureFrame>
  );
}

export function MonthPicture({ period, data: { daysByDate }, ...frameProps }) {
  const { formatMonthName } = useDateFormat();

  function renderDay(date) {
    const sketch = daysByDate.get(date)?.sketch;
    return (
      <View style={styles.monthCell}>
        {sketch && <PencilSketch sketch={sketch} size={MONTH_SKETCH_SIZE} />}
        <AppText variant="dayNumber" color="textSecondary">
          {getDayNumber(date)}
        </AppText>
      </View>
    );
  }

  return (
    <PictureFrame title={formatMonthName(period)} subtitle={getYear(period)} {...frameProps}>
      <MonthGrid month={period} rowHeight={68} renderDay={renderDay} />
    </PictureFrame>
  );
}

export function DayPicture({ period, data: { entry, sketch }, ...frameProps }) {
  const { formatDay, formatWeekday } = useDateFormat();
  const subtitle = `${formatWeekday(period)}, ${getYear(period)}`;
  return (
    <PictureFrame title={formatDay(period)} subtitle={subtitle} {...frameProps}>
      <View style={styles.day}>
        <PencilSketch sketch={sketch} size={260} />
        <EntryLine text={entry.text} variant="handwritingTitle" style={styles.line} />
      </View>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  monthCell: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  day: { alignItems: "center", paddingHorizontal: 12, paddingBottom: 12 },
  line: { alignSelf: "stretch", textAlign: "center" }
});
