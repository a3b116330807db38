import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import { PICTURE_WIDTH } from "./PictureFrame";

const ESTIMATED_SIZE = { width: PICTURE_WIDTH, height: 600 };

/** Shows `children`, which have one size on every phone, scaled to fit. */
export default function PicturePreview({ children }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [area, handleAreaLayout] = useLayoutSize(ESTIMATED_SIZE);
  const [picture, handlePictureLayout] = useLayoutSize(ESTIMATED_SIZE);
  const scale = Math.min(1, area.width / picture.width, area.height / picture.height);

  return (
    <View style={styles.area} onLayout={handleAreaLayout}>
      <View
        accessible
        role="img"
        aria-label={t`Preview of the picture`}
        onLayout={handlePictureLayout}
        style={[styles.sheet, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SCREEN_PADDING,
    marginVertical: 4
  },
  sheet: {
    position: "absolute",
    boxShadow: `0 0 0 1px ${colors.border}, 0 6px 20px ${colors.shadow}`
  }
}));
