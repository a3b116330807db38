import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import useInstantFormat from "../../hooks/backup/useInstantFormat";
import useEntryDescription from "../../hooks/diary/useEntryDescription";
import AppText from "../common/AppText";
import EntryLine from "../common/EntryLine";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import MoodFace from "../Sketch/MoodFace";
import PencilSketch from "../Sketch/PencilSketch";

const SKETCH_SIZE = 76;
const MOOD_SIZE = 26;

// An imported note starts with the day's line, which the card already shows.
function getNotePreview({ text, note }) {
  if (!note) return "";
  const [firstLine, ...otherLines] = note.split("\n");
  return firstLine.trim() === text ? otherLines.join("\n").trim() : note;
}

/** One of the two versions of a date, as a radio button. `label` says where it is from. */
export default function DayVersion({
  day: { entry, sketch },
  label,
  showsEditTime,
  isSelected,
  onPress,
  style
}) {
  const { t } = useLingui();
  const styles = useStyles();
  const colors = useColors();
  const describeEntry = useEntryDescription();
  const { date, time } = useInstantFormat()(entry.updatedAt);
  const isEditedThatDay = date === useDateFormat().formatShortDate(entry.date);
  const editTime = isEditedThatDay ? t`Saved at ${time}` : t`Saved ${date}\nat ${time}`;
  const notePreview = getNotePreview(entry);
  const description = describeEntry({ ...entry, sketchLabel: sketch?.label });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, description, showsEditTime && editTime].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={styles.header}>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected && <Icon name="check" size={13} color={colors.onPrimary} />}
        </View>
        <AppText
          variant="label"
          color={isSelected ? "primary" : "textSecondary"}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <View style={styles.pictures}>
        <PencilSketch sketch={sketch} size={SKETCH_SIZE} date={entry.date} />
        {entry.mood && <MoodFace mood={entry.mood} size={MOOD_SIZE} />}
      </View>
      <View style={styles.texts}>
        <EntryLine text={entry.text} variant="handwritingSmall" isCentered />
        {notePreview !== "" && (
          <AppText variant="caption" color="textSecondary" isCentered numberOfLines={3}>
            {notePreview}
          </AppText>
        )}
      </View>
      {showsEditTime && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxScale={MAX_COMPACT_FONT_SCALE}
        >
          {editTime}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 4,
    padding: 10,
    borderRadius: RADII.medium,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selectedCard: { borderColor: colors.highlight },
  header: { flexDirection: "row", alignItems: "center", gap: 7 },
  label: { flexShrink: 1 },
  indicator: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.decoration
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
  pictures: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  texts: { flexGrow: 1, gap: 2 }
}));
