import { useContext } from "react";
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from "../../constants/typography";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import { getDayNumber } from "../../utils/dates/dates";
import AppText from "../common/AppText";

export const DAY_NUMBER_HEIGHT = 16;

export function useDayNumberLineHeight() {
  const scale = Math.min(useContext(FontScaleContext), MAX_COMPACT_FONT_SCALE);
  return TEXT_STYLES.handwritingNumber.lineHeight * scale;
}

/** The day of the month. With a `mood` it lies on a dab, and does not use `color`. */
export default function DayNumber({ date, mood, color }) {
  return (
    <AppText variant="handwritingNumber" color={mood ? "onMoodDab" : color} isCompact>
      {getDayNumber(date)}
    </AppText>
  );
}
