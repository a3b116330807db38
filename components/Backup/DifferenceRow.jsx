import { memo, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE, MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useDateFormat } from "../../contexts/CalendarContext";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import AppText from "../common/AppText";
import DayVersion from "./DayVersion";

const SIDES = ["local", "incoming"];

/** A date and its two versions. `labels` names each side. */
function DifferenceRow({ difference, labels, showsEditTime, selectedSide, onSelect }) {
  const title = useDateFormat().formatFullDate(difference.date);
  // At a larger scale, a word of the line no longer fits half of the screen.
  const isSideBySide = useContext(FontScaleContext) <= LARGE_FONT_SCALE;

  return (
    <View style={styles.row}>
      <AppText
        variant="handwriting"
        color="textSecondary"
        role="heading"
        maxScale={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View role="radiogroup" style={[styles.versions, isSideBySide && styles.columns]}>
        {SIDES.map((side) => (
          <DayVersion
            key={side}
            day={difference[side]}
            label={labels[side]}
            showsEditTime={showsEditTime}
            isSelected={side === selectedSide}
            onPress={() => onSelect(difference.date, side)}
            style={isSideBySide && styles.column}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(DifferenceRow);

const styles = StyleSheet.create({
  row: { paddingBottom: 14 },
  title: { marginLeft: 8, marginBottom: 2 },
  versions: { gap: 10 },
  columns: { flexDirection: "row" },
  column: { flex: 1 }
});
