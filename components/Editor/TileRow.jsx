import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useThumbnailQuery } from "../../hooks/diary/diaryQueries";
import useLanguage from "../../hooks/language/useLanguage";
import { getSketchName } from "../../utils/search/sketchTerms";
import { getLibrarySketch, isLibraryId } from "../../utils/sketch/library";
import PencilSketch from "../Sketch/PencilSketch";
import Tile, { TILE_GAP, getTileSketchSize } from "./Tile";

const LibraryTile = memo(function LibraryTile({ sketchId, width, isSelected, onSelect }) {
  const sketch = getLibrarySketch(sketchId);
  const caption = getSketchName({ sketchId }, useLanguage());
  return (
    <Tile caption={caption} width={width} isSelected={isSelected} onPress={() => onSelect(sketch)}>
      <PencilSketch sketch={sketch} size={getTileSketchSize(width)} />
    </Tile>
  );
});

/** One of the user's sketches. Without a `label`, its caption is the `date` of its last use. */
const OwnTile = memo(function OwnTile({ sketchId, label, date, width, isSelected, onSelect }) {
  const { t } = useLingui();
  const { formatShortDay } = useDateFormat();
  const { data: thumbnail = null, isPending } = useThumbnailQuery({ sketchId, date });
  const day = date && formatShortDay(date);
  return (
    <Tile
      caption={label || day}
      aria-label={label || t`Your drawing from ${day}`}
      width={width}
      isSelected={isSelected}
      onPress={() => onSelect({ id: sketchId })}
    >
      {!isPending && <PencilSketch sketch={thumbnail} size={getTileSketchSize(width)} />}
    </Tile>
  );
});

/** `children` follow the `tiles`. */
export default function TileRow({ tiles, tileWidth, selectedId, onSelect, testID, children }) {
  return (
    <View style={styles.row} testID={testID}>
      {tiles.map(({ sketchId, label, date }) => {
        const SketchTile = isLibraryId(sketchId) ? LibraryTile : OwnTile;
        return (
          <SketchTile
            key={sketchId}
            sketchId={sketchId}
            label={label}
            date={date}
            width={tileWidth}
            isSelected={sketchId === selectedId}
            onSelect={onSelect}
          />
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP }
});
