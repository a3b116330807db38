import { useLingui } from "@lingui/react/macro";
import { memo, useState } from "react";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { openDay, openEditor } from "../../hooks/common/navigation";
import useEntryDescription from "../../hooks/diary/useEntryDescription";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import AnimatedSketch from "../Sketch/AnimatedSketch";
import PencilSketch from "../Sketch/PencilSketch";
import DayNumber from "./DayNumber";

/** The sketch and the number are centred together, so this holds at any text size. */
export const getNumberCenterY = (rowHeight, sketchSize) => (rowHeight + sketchSize) / 2;

function DayCell({ date, entry, sketch, isToday, isFuture, showsPlaceholder, sketchSize }) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const describeEntry = useEntryDescription();
  const { formatFullDate } = useDateFormat();
  // Only a sketch that is saved while the cell is on screen draws itself.
  const [initialSketchId] = useState(entry?.sketchId);
  const Sketch = entry?.sketchId === initialSketchId ? PencilSketch : AnimatedSketch;

  // An entry from another time zone can be in the future, and still opens.
  const isDisabled = isFuture && !entry;
  const day = formatFullDate(date);
  const dateLabel = isToday ? t`Today, ${day}` : day;
  const numberColor = isToday ? "primary" : isDisabled ? "textDisabled" : "textSecondary";

  function handlePress() {
    if (entry) openDay(date);
    else openEditor(isToday ? {} : { date });
  }

  return (
    <Touchable
      aria-label={[dateLabel, entry ? describeEntry(entry) : t`no entry`].join(", ")}
      disabled={isDisabled}
      onPress={handlePress}
      testID={`day-${date}`}
      style={[styles.cell, isToday && styles.today, isToday && !entry && styles.emptyToday]}
    >
      {entry ? (
        <Sketch
          key={entry.sketchId}
          sketch={sketch}
          size={sketchSize}
          date={date}
          testID={`sketch-${date}`}
        />
      ) : (
        <View style={[styles.blank, { height: sketchSize }]}>
          {isToday && <Icon name="plus" size={20} color={colors.primary} />}
          {!isToday && showsPlaceholder && (
            <View style={[styles.placeholder, isFuture && styles.futurePlaceholder]} />
          )}
        </View>
      )}
      <DayNumber date={date} mood={entry?.mood} color={numberColor} />
    </Touchable>
  );
}

export default memo(DayCell);

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 14 },
  today: { borderWidth: 1.5, borderColor: colors.highlight },
  emptyToday: { backgroundColor: colors.primaryContainer },
  blank: { alignItems: "center", justifyContent: "center" },
  placeholder: {
    height: "82%",
    aspectRatio: 1,
    marginTop: "auto",
    borderRadius: RADII.large,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.decoration,
    opacity: 0.6
  },
  futurePlaceholder: { opacity: 0.25 }
}));
