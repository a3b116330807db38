import { useLingui } from "@lingui/react/macro";
import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import useLanguage from "../../hooks/language/useLanguage";
import { getSketchName } from "../../utils/search/sketchTerms";
import Icon from "../common/Icon";
import PencilSketch from "../Sketch/PencilSketch";

/** The day's sketch beside the line, or an empty frame. */
function ChosenSketch({ sketch, size }) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();
  // After a stroke, the canvas renders first.
  const deferredSketch = useDeferredValue(sketch);

  function describeSketch() {
    if (!sketch) return t`No drawing chosen yet`;
    const label = getSketchName({ sketchId: sketch.id ?? "", sketchLabel: sketch.label }, language);
    return label ? t`Drawing: ${label}` : t`Drawing: your own`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeSketch()}
      style={[
        !deferredSketch && styles.emptyFrame,
        { width: size, height: size, borderRadius: size / 4 }
      ]}
    >
      {deferredSketch ? (
        <PencilSketch sketch={deferredSketch} size={size} />
      ) : (
        <Icon name="edit-2" size={Math.min(20, size * 0.4)} color={colors.decoration} />
      )}
    </View>
  );
}

export default memo(ChosenSketch);

const useStyles = createThemedStyles((colors) => ({
  emptyFrame: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.decoration
  }
}));
