import { StyleSheet, View } from "react-native";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useZoom } from "../../contexts/ZoomContext";
import { getPeriodType } from "../../utils/dates/periods";
import DayNumber from "../Calendar/DayNumber";
import MonthGrid from "../Calendar/MonthGrid";
import YearGrid from "../Calendar/YearGrid";
import YearSummary from "../Calendar/YearSummary";
import AppText from "../common/AppText";
import EntryLine from "../common/EntryLine";
import DayHeading from "../Day/DayHeading";
import MoodFace from "../Sketch/MoodFace";
import PencilSketch from "../Sketch/PencilSketch";
import { PICTURE_CONTENT_WIDTH } from "./PictureFrame";

const YEAR_GRID_HEIGHT = 460;
const MONTH_ROW_HEIGHT = 70;
const MONTH_SKETCH_SIZE = 45;

function PictureTitle({ children }) {
  return (
    <AppText variant="handwritingLarge" color="textSecondary" isCentered>
      {children}
    </AppText>
  );
}

function YearPicture({ period, daysByDate, mode }) {
  const sharedProps = { daysByDate, mode, width: PICTURE_CONTENT_WIDTH };
  return (
    <View>
      <PictureTitle>{period}</PictureTitle>
      <YearGrid year={period} height={YEAR_GRID_HEIGHT} {...sharedProps} />
      <YearSummary {...sharedProps} />
    </View>
  );
}

function MonthPicture({ period, daysByDate }) {
  const { formatMonthAndYear } = useDateFormat();
  const today = useToday();
  const zoom = useZoom();

  function renderDay(date) {
    const day = daysByDate.get(date);
    return (
      <View style={[styles.monthCell, { paddingTop: MONTH_SKETCH_SIZE * zoom }]}>
        <DayNumber
          date={date}
          mood={day?.entry.mood}
          color={date > today ? "textDisabled" : "textSecondary"}
        />
      </View>
    );
  }

  return (
    <View>
      <PictureTitle>{formatMonthAndYear(period)}</PictureTitle>
      <MonthGrid
        month={period}
        daysByDate={daysByDate}
        width={PICTURE_CONTENT_WIDTH}
        rowHeight={MONTH_ROW_HEIGHT}
        sketchSize={MONTH_SKETCH_SIZE}
        renderDay={renderDay}
      />
    </View>
  );
}

function DayPicture({ period, daysByDate }) {
  const zoom = useZoom();
  const { entry, sketch } = daysByDate.get(period);
  return (
    <View style={[styles.day, { gap: 8 * zoom, padding: 12 * zoom }]}>
      <DayHeading date={period} />
      <PencilSketch sketch={sketch} size={260} date={period} />
      <EntryLine text={entry.text} variant="handwritingTitle" isCentered style={styles.line} />
      {entry.mood && <MoodFace mood={entry.mood} size={32} />}
    </View>
  );
}

const PICTURES_BY_PERIOD_TYPE = { day: DayPicture, month: MonthPicture, year: YearPicture };

/** The content of a PictureFrame for `period`. `mode` applies to a year. */
export default function PeriodPicture({ period, daysByDate, mode }) {
  const Picture = PICTURES_BY_PERIOD_TYPE[getPeriodType(period)];
  return <Picture period={period} daysByDate={daysByDate} mode={mode} />;
}

const styles = StyleSheet.create({
  monthCell: { flex: 1, alignItems: "center", justifyContent: "center" },
  day: { alignItems: "center" },
  line: { alignSelf: "stretch" }
});
