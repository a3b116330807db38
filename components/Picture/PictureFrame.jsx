import { StyleSheet, View } from "react-native";
import { LIGHT_COLORS } from "../../constants/colors";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import { ThemeContext } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import AppMark from "../Sketch/AppMark";

export const PICTURE_WIDTH = 360;
export const PICTURE_CONTENT_WIDTH = 328;

/** The view that is captured: always light paper, with a title and the mark, at one text size. */
export default function PictureFrame({ ref, title, subtitle, onLayout, children }) {
  return (
    <ThemeContext value={LIGHT_COLORS}>
      <FontScaleContext value={1}>
        <View
          ref={ref}
          collapsable={false}
          onLayout={onLayout}
          style={styles.paper}
          testID="picture"
        >
          <AppText variant="handwritingLarge" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          <View style={styles.content}>{children}</View>
          <View style={styles.signature}>
            <AppMark size={30} />
            <AppText variant="handwritingSmall" color="textSecondary">
              Pencilday
            </AppText>
          </View>
        </View>
      </FontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: PICTURE_WIDTH,
    alignItems: "center",
    paddingTop: 20,
    paddingBottom: 16,
    backgroundColor: LIGHT_COLORS.background
  },
  content: { width: PICTURE_CONTENT_WIDTH, marginVertical: 12 },
  signature: { flexDirection: "row", alignItems: "center", gap: 2 }
});
