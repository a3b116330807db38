import { useLingui } from "@lingui/react/macro";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import PencilSketch from "../Sketch/PencilSketch";

/** Offers to take `sketch` to the canvas. */
export default function DrawOnButton({ sketch, onPress, style }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, style]}>
      <PencilSketch sketch={sketch} size={34} />
      <AppText variant="label" color="primary" isCompact>
        {t`Draw on it`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    paddingRight: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.primaryContainer
  }
}));
