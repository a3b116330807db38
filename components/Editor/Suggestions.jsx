import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useIsOnline from "../../hooks/common/useIsOnline";
import useSuggestions from "../../hooks/editor/useSuggestions";
import { TILES_PER_ROW } from "../../utils/editor/libraryRows";
import AppText from "../common/AppText";
import { TILE_GAP, getTileHeight } from "./Tile";
import TileRow from "./TileRow";
import WordTile from "./WordTile";

/** The tiles of "For your line". It has the same height with and without suggestions. */
export default function Suggestions({ editor: { draft, sketch }, picker, tileWidth }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { tiles, sketchableWord } = useSuggestions(draft.text, draft.originalDate);
  const hasWordTile = useIsOnline() && sketchableWord !== null;

  if (tiles.length === 0 && !hasWordTile) {
    return (
      <View style={[styles.hint, { height: getTileHeight(tileWidth) }]}>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxScale={MAX_COMPACT_FONT_SCALE}
        >
          {t`Drawings that fit your line appear here. Or pick any below.`}
        </AppText>
      </View>
    );
  }
  return (
    <TileRow
      tiles={tiles.slice(0, hasWordTile ? TILES_PER_ROW - 1 : TILES_PER_ROW)}
      tileWidth={tileWidth}
      selectedId={sketch?.id}
      onSelect={picker.selectSketch}
      testID="suggestions"
    >
      {hasWordTile && (
        <WordTile
          request={sketchableWord}
          width={tileWidth}
          selectedSketch={sketch}
          picker={picker}
        />
      )}
    </TileRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    justifyContent: "center",
    marginBottom: TILE_GAP,
    paddingHorizontal: 16,
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceVariant
  }
}));
