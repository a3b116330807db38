import { StyleSheet, View } from "react-native";
import { FONTS } from "../../constants/typography";
import { CAPTION_LETTER_SPACING, layOutCaption } from "../../utils/editor/captionLayout";
import AppText from "../common/AppText";

const NARROW_TILE_WIDTH = 76;
const MAX_FONT_SCALE = 1.15;
const LINE_SPACING = 1.2;
// Keeps the text clear of the tile's rounded corners.
const HORIZONTAL_INSET = 12;

/** A tile's name. A long one takes a smaller font, or two lines. */
export default function TileCaption({ caption, color, tileWidth }) {
  const fontSize = tileWidth < NARROW_TILE_WIDTH ? 11 : 12;
  const { lineCount, maxFontSize } = layOutCaption(caption, tileWidth - HORIZONTAL_INSET);
  return (
    <View style={styles.frame}>
      <AppText
        variant="caption"
        textStyle={{ fontFamily: FONTS.regular, fontSize, lineHeight: fontSize * LINE_SPACING }}
        color={color}
        numberOfLines={lineCount}
        maxScale={Math.min(MAX_FONT_SCALE, maxFontSize / fontSize)}
        style={styles.text}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 17, justifyContent: "center", marginBottom: 2 },
  text: { textAlign: "center", letterSpacing: CAPTION_LETTER_SPACING }
});
