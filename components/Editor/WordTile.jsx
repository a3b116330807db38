import { useLingui } from "@lingui/react/macro";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import { sharesSketchParts } from "../../utils/editor/draft";
import EntryLine from "../common/EntryLine";
import Icon from "../common/Icon";
import PencilSketch from "../Sketch/PencilSketch";
import Tile, { getTileSketchSize } from "./Tile";

/** Offers to sketch `request.word`, and then shows that sketch like any other tile. */
export default function WordTile({ request, width, selectedSketch, picker }) {
  const { t } = useLingui();
  const colors = useColors();
  const { word } = request;
  const { preview, isLoading } = picker.wordSketch.word === word ? picker.wordSketch : {};

  if (preview) {
    return (
      <Tile
        caption={word}
        width={width}
        isSelected={sharesSketchParts(preview, selectedSketch)}
        onPress={() => picker.selectSketch(preview)}
      >
        <PencilSketch sketch={preview} size={getTileSketchSize(width)} />
      </Tile>
    );
  }
  return (
    <Tile
      caption={t`Sketch it`}
      captionColor="primary"
      aria-label={t`Sketch it: ${word}`}
      aria-busy={isLoading}
      accessibilityHint={t`Only that word leaves your phone, never your line.`}
      width={width}
      disabled={isLoading}
      onPress={() => picker.sketchWord(request)}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="edit-2" size={18} color={colors.primary} />
      )}
      <EntryLine
        text={word}
        variant="handwritingSmall"
        isCompact
        maxScale={1}
        adjustsFontSizeToFit
        style={styles.word}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  word: { alignSelf: "stretch", marginHorizontal: 2, textAlign: "center" }
});
