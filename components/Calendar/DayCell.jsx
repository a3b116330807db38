import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { openDay, openEditor } from "../../hooks/common/navigation";
import useEntryDescription from "../../hooks/diary/useEntryDescription";
import { DAYS_PER_WEEK } from "../../utils/dates/dates";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import AnimatedSketch from "../Sketch/AnimatedSketch";
import PencilSketch from "../Sketch/PencilSketch";
import DayNumber from "./DayNumber";

/** A day of MonthGrid. It draws its own sketch only if that `isAnimated` or could not be read. */
function DayCell({
  date,
  entry,
  sketch,
  isAnimated,
  isToday,
  isFuture,
  showsPlaceholder,
  sketchSize
}) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const describeEntry = useEntryDescription();
  const { formatFullDate } = useDateFormat();

  // An entry from another time zone can be in the future, and still opens.
  const isDisabled = isFuture && !entry;
  const day = formatFullDate(date);
  const dateLabel = isToday ? t`Today, ${day}` : day;
  const numberColor = isToday ? "primary" : isDisabled ? "textDisabled" : "textSecondary";

  function handlePress() {
    if (entry) openDay(date);
    else openEditor(isToday ? {} : { date });
  }

  function renderContent() {
    if (entry && (isAnimated || !sketch)) {
      const Sketch = isAnimated ? AnimatedSketch : PencilSketch;
      return (
        <Sketch
          key={entry.sketchId}
          sketch={sketch}
          size={sketchSize}
          date={date}
          testID={`sketch-${date}`}
        />
      );
    }
    if (entry || !(isToday || showsPlaceholder)) return null;
    return (
      <View style={[styles.blank, { height: sketchSize }]}>
        {isToday ? (
          <Icon name="plus" size={20} color={colors.primary} />
        ) : (
          <View style={[styles.placeholder, isFuture && styles.futurePlaceholder]} />
        )}
      </View>
    );
  }

  const content = renderContent();
  return (
    <Touchable
      aria-label={[dateLabel, entry ? describeEntry(entry) : t`no entry`].join(", ")}
      disabled={isDisabled}
      onPress={handlePress}
      testID={`day-${date}`}
      style={[
        styles.cell,
        !content && { paddingTop: sketchSize },
        isToday && styles.today,
        isToday && !entry && styles.emptyToday
      ]}
      pressedStyle={entry && styles.pressed}
    >
      {content}
      <DayNumber date={date} mood={entry?.mood} color={numberColor} />
    </Touchable>
  );
}

export default memo(DayCell);

const useStyles = createThemedStyles((colors) => ({
  // With flex 1, the border of today would widen its cell and move the week off its dabs.
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14
  },
  today: { borderWidth: 1.5, borderColor: colors.highlight },
  emptyToday: { backgroundColor: colors.primaryContainer },
  // Touchable makes this translucent, which dims the sketch behind the cell.
  pressed: { backgroundColor: colors.surface },
  blank: { alignItems: "center", justifyContent: "center" },
  placeholder: {
    height: "82%",
    maxHeight: 36,
    aspectRatio: 1,
    borderRadius: RADII.large,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.decoration,
    opacity: 0.6
  },
  futurePlaceholder: { opacity: 0.25 }
}));
