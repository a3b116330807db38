import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { FONTS } from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export const TILE_GAP = 8;

const CAPTION_STYLE = { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 };
const NARROW_CAPTION_STYLE = { ...CAPTION_STYLE, fontSize: 11, letterSpacing: -0.2 };
const NARROW_TILE_WIDTH = 76;

export const getTileSketchSize = (width) => Math.round(width * 0.76);
export const getTileHeight = (width) => getTileSketchSize(width) + 28;

/** A button with a picture above a one-line `caption`. */
export default function Tile({
  caption,
  captionColor = "textSecondary",
  width,
  isSelected,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={caption}
      aria-selected={isSelected}
      style={[
        styles.tile,
        isSelected && styles.selectedTile,
        { width, height: getTileHeight(width) }
      ]}
      {...props}
    >
      <View style={styles.picture}>{children}</View>
      <AppText
        variant="caption"
        textStyle={width < NARROW_TILE_WIDTH ? NARROW_CAPTION_STYLE : CAPTION_STYLE}
        color={isSelected ? "primary" : captionColor}
        isCompact
        maxScale={1.15}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    padding: 3,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selectedTile: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  caption: { textAlign: "center", marginBottom: 2 }
}));
