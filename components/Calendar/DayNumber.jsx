import { getDayNumber } from "../../utils/dates/dates";
import AppText from "../common/AppText";

export const DAY_NUMBER_HEIGHT = 16;

/** The day of the month. With a `mood` it lies on a dab, and does not use `color`. */
export default function DayNumber({ date, mood, color }) {
  return (
    <AppText variant="handwritingNumber" color={mood ? "onMoodDab" : color} isCompact>
      {getDayNumber(date)}
    </AppText>
  );
}
