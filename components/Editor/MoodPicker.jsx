import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/pencils";
import { useServices } from "../../contexts/ServicesContext";
import { MOOD_NAMES } from "../../hooks/diary/moodNames";
import MoodFace from "../Sketch/MoodFace";
import RoundOption from "./RoundOption";

const FACE_SIZE = 34;

/** A second tap on the chosen face clears `mood`. */
function MoodPicker({ mood, onChange, style }) {
  const { i18n, t } = useLingui();
  const { haptics } = useServices();

  function toggleMood(option) {
    haptics.playSelection();
    onChange(option === mood ? null : option);
  }

  return (
    <View role="radiogroup" aria-label={t`How it felt`} style={[styles.row, style]}>
      {MOODS.map((option) => (
        <RoundOption
          key={option}
          label={i18n.t(MOOD_NAMES[option])}
          accessibilityHint={option === mood ? t`Removes the mood` : t`Sets how the day felt`}
          isSelected={option === mood}
          onPress={() => toggleMood(option)}
        >
          <View style={mood !== null && option !== mood && styles.otherFace}>
            <MoodFace mood={option} size={FACE_SIZE} />
          </View>
        </RoundOption>
      ))}
    </View>
  );
}

export default memo(MoodPicker);

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // On dark paper, a lower opacity would turn the colours brown.
  otherFace: { opacity: 0.85, transform: [{ scale: 0.8 }] }
});
