import { useContext } from "react";
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from "../../constants/typography";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import { useZoom } from "../../contexts/ZoomContext";
import { getDayNumber } from "../../utils/dates/dates";
import AppText from "../common/AppText";

const { fontSize, lineHeight } = TEXT_STYLES.handwritingNumber;

const useNumberScale = () => Math.min(useContext(FontScaleContext), MAX_COMPACT_FONT_SCALE);

/** Returns the height that a DayNumber takes in its cell, before any zoom. */
export const useDayNumberHeight = () => fontSize * useNumberScale();

/** The day of the month. With a `mood` it lies on a dab, and does not use `color`. */
export default function DayNumber({ date, mood, color }) {
  // Digits leave the edges of their line empty, so those can overlap the sketches.
  const marginVertical = ((fontSize - lineHeight) / 2) * useNumberScale() * useZoom();
  return (
    <AppText
      variant="handwritingNumber"
      color={mood ? "onMoodDab" : color}
      isCompact
      style={{ marginVertical }}
    >
      {getDayNumber(date)}
    </AppText>
  );
}
