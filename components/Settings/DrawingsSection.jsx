import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { SketchStyleContext, useSketchStyle } from "../../contexts/SketchStyleContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useSettingAction from "../../hooks/settings/useSettingAction";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import PencilSketch from "../Sketch/PencilSketch";
import SettingsSection from "./SettingsSection";

const PREVIEW_SIZE = 48;

function SketchStyleOption({ sketchStyle, label }) {
  const styles = useStyles();
  const diary = useDiaryStore();
  const runAction = useSettingAction();
  const isSelected = useSketchStyle() === sketchStyle;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => runAction(() => diary.updateSettings({ sketchStyle }))}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <SketchStyleContext value={sketchStyle}>
        <PencilSketch
          sketch={getLibrarySketch(toLibraryId("house"))}
          size={PREVIEW_SIZE}
          testID={`preview-${sketchStyle}`}
        />
      </SketchStyleContext>
      <AppText variant="label" color={isSelected ? "primary" : "textSecondary"}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function DrawingsSection() {
  const { t } = useLingui();
  const styles = useStyles();
  const title = t({ message: "Drawings", context: "drawing style" });
  return (
    <SettingsSection title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <SketchStyleOption
          sketchStyle="color"
          label={t({ message: "Colour", context: "drawing style" })}
        />
        <SketchStyleOption
          sketchStyle="graphite"
          label={t({ message: "Graphite", context: "drawing style" })}
        />
      </View>
    </SettingsSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Large text or a long translation puts each option on a row of its own.
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6, padding: 6 },
  option: {
    flexGrow: 1,
    minWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 4,
    borderRadius: RADII.small,
    borderWidth: 1.5,
    borderColor: "transparent"
  },
  selectedOption: { borderColor: colors.highlight, backgroundColor: colors.primaryContainer }
}));
