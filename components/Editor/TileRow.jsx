import { memo } from "react";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import Touchable from "../common/Touchable";
import PencilSketch from "../Sketch/PencilSketch";

export const TILE_GAP = 8;

const LibraryTile = memo(function LibraryTile({ sketch, size, isSelected, onSelect }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={sketch.label}
      aria-selected={isSelected}
      onPress={() => onSelect(sketch.id)}
      style={[styles.tile, isSelected && styles.selectedTile, { width: size, height: size }]}
    >
      <PencilSketch sketch={sketch} size={Math.round(size * 0.82)} />
    </Touchable>
  );
});

export default function TileRow({ sketches, tileSize, selectedId, onSelect, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.row} testID={testID}>
      {sketches.map((sketch) => (
        <LibraryTile
          key={sketch.id}
          sketch={sketch}
          size={tileSize}
          isSelected={sketch.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selectedTile: {
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  }
}));
