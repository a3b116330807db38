import { useLingui } from "@lingui/react/macro";
import { useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { TILES_PER_ROW } from "../../utils/editor/libraryRows";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { suggestSketches } from "../../utils/suggestion/suggestSketches";
import AppText from "../common/AppText";
import SectionLabel from "./SectionLabel";
import TileRow, { TILE_GAP } from "./TileRow";

/** "For your line". It has the same height with and without suggestions. */
export default function Suggestions({ text, tileSize, selectedId, onSelect }) {
  const { t } = useLingui();
  const styles = useStyles();
  // Keystrokes render first. The first call builds an index, so it waits for the first frame too.
  const deferredText = useDeferredValue(text, null);
  const sketches = useMemo(() => {
    const items = deferredText === null ? [] : suggestSketches(deferredText, libraryItems);
    return items.slice(0, TILES_PER_ROW).map(toLibrarySketch);
  }, [deferredText]);

  return (
    <>
      <SectionLabel section="suggested" />
      {sketches.length > 0 ? (
        <TileRow
          sketches={sketches}
          tileSize={tileSize}
          selectedId={selectedId}
          onSelect={onSelect}
          testID="suggestions"
        />
      ) : (
        <View style={[styles.hint, { height: tileSize }]}>
          <AppText variant="caption" color="textSecondary" isCentered maxScale={1.5}>
            {t`Drawings that fit appear here as you write.`}
          </AppText>
        </View>
      )}
    </>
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
