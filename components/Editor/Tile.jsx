import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import Touchable from "../common/Touchable";
import TileCaption from "./TileCaption";

export const TILE_GAP = 8;

export const getTileSketchSize = (width) => Math.round(width * 0.76);
export const getTileHeight = (width) => getTileSketchSize(width) + 28;

/** A button with a picture above its `caption`. */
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
      <TileCaption
        caption={caption}
        color={isSelected ? "primary" : captionColor}
        tileWidth={width}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    paddingVertical: 3,
    paddingHorizontal: 2,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selectedTile: {
    paddingVertical: 2,
    paddingHorizontal: 1,
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" }
}));
