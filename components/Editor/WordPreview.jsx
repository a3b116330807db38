import { useLingui } from "@lingui/react/macro";
import { ActivityIndicator, StyleSheet } from "react-native";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import AppText from "../common/AppText";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import IconButton from "../common/IconButton";
import AnimatedSketch from "../Sketch/AnimatedSketch";
import PencilSketch from "../Sketch/PencilSketch";

export default function WordPreview({
  word,
  sketch,
  isLoading,
  isRepeat,
  hasError,
  sketchSize,
  onDrawOn
}) {
  const { t } = useLingui();
  const colors = useColors();

  function renderContent() {
    if (isLoading) {
      return (
        <>
          <ActivityIndicator aria-label={t`Sketching`} color={colors.primary} size="large" />
          <AppText variant="handwriting" color="textSecondary">
            {t`Sketching…`}
          </AppText>
        </>
      );
    }
    if (sketch) {
      return (
        <>
          <AnimatedSketch
            key={sketch.svgPath}
            sketch={sketch}
            size={sketchSize}
            testID="word-sketch"
          />
          <EntryLine text={word} maxScale={MAX_COMPACT_FONT_SCALE} style={styles.word} />
          {isRepeat && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t`No more new pictures, so they now repeat.`}
            </AppText>
          )}
          <IconButton
            icon="edit-2"
            label={t`Draw on it`}
            onPress={onDrawOn}
            style={styles.drawOnButton}
          />
        </>
      );
    }
    return (
      <>
        <PencilSketch
          sketch={getLibrarySketch(toLibraryId("writing"))}
          size={Math.floor(sketchSize / 2)}
        />
        {!hasError && (
          <AppText
            variant="handwriting"
            color="textSecondary"
            isCentered
            maxScale={MAX_COMPACT_FONT_SCALE}
          >
            {t`Any word can be a drawing`}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" isCentered maxScale={1.5}>
          {t`Only that word leaves your phone, never your line.`}
        </AppText>
      </>
    );
  }

  return (
    <Card radius="large" style={styles.card}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4
  },
  word: { textAlign: "center" },
  drawOnButton: { position: "absolute", top: 8, right: 8 }
});
