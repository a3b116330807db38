import { StyleSheet, View } from "react-native";
import { openDay } from "../../hooks/common/navigation";
import useEntryDescription from "../../hooks/diary/useEntryDescription";
import PencilSketch from "../Sketch/PencilSketch";
import AppText from "./AppText";
import Card from "./Card";
import EntryLine from "./EntryLine";
import Touchable from "./Touchable";

const SKETCH_SIZE = 60;
// Larger text would break inside words beside the sketch.
const MAX_LINE_SCALE = 1.4;

/**
 * A card that opens the entry's day. `sketch` is undefined while it loads. `children` replace the
 * line's text, `footer` goes below the line, and `accessory` is a control at the card's end.
 */
export default function EntryRow({
  entry,
  sketch,
  caption,
  captionSuffix,
  numberOfLines,
  footer,
  accessory,
  accessibilityHint,
  children
}) {
  const describeEntry = useEntryDescription();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${caption}, ${describeEntry(entry)}`}
        accessibilityHint={accessibilityHint}
        onPress={() => openDay(entry.date)}
        style={styles.button}
      >
        <View style={styles.sketch}>
          {sketch !== undefined && (
            <PencilSketch sketch={sketch} size={SKETCH_SIZE} date={entry.date} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxScale={MAX_LINE_SCALE}
            style={styles.caption}
          >
            {caption}
            {captionSuffix}
          </AppText>
          <EntryLine text={entry.text} numberOfLines={numberOfLines} maxScale={MAX_LINE_SCALE}>
            {children}
          </EntryLine>
          {footer}
        </View>
      </Touchable>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: 12 },
  sketch: { width: SKETCH_SIZE, height: SKETCH_SIZE },
  texts: { flex: 1 },
  caption: { paddingHorizontal: 3 }
});
