import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { LIGHT_COLORS } from "../../constants/colors";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import { ThemeContext } from "../../contexts/ThemeContext";
import { ZoomContext } from "../../contexts/ZoomContext";
import AppText from "../common/AppText";
import AppMark from "../Sketch/AppMark";

const PADDING = 16;
const CREDIT_FONT_SCALE = 0.5;
export const PICTURE_WIDTH = 360;
export const PICTURE_CONTENT_WIDTH = PICTURE_WIDTH - 2 * PADDING;

/** Light paper with the mark, `zoom` times PICTURE_WIDTH wide, whatever the theme and text size. */
export default function PictureFrame({ zoom = 1, hasWordSketch, children, ...viewProps }) {
  const { t } = useLingui();
  const sizeStyle = { width: PICTURE_WIDTH * zoom, padding: PADDING * zoom, gap: 18 * zoom };

  return (
    <ThemeContext value={LIGHT_COLORS}>
      <FontScaleContext value={1}>
        <ZoomContext value={zoom}>
          <View collapsable={false} style={[styles.paper, sizeStyle]} {...viewProps}>
            {children}
            <View style={{ gap: 5 * zoom }}>
              <View style={styles.signature}>
                <AppMark size={28} />
                <AppText variant="handwritingSmall" color="textSecondary">
                  Pencilday
                </AppText>
              </View>
              {hasWordSketch && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  isCentered
                  maxScale={CREDIT_FONT_SCALE}
                >
                  {t`Word sketches use art adapted from OpenMoji (openmoji.org), CC BY-SA 4.0,\nand KanjiVG (kanjivg.tagaini.net), CC BY-SA 3.0`}
                </AppText>
              )}
            </View>
          </View>
        </ZoomContext>
      </FontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: LIGHT_COLORS.background },
  signature: { flexDirection: "row", alignItems: "center", justifyContent: "center" }
});
