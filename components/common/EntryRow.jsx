import { StyleSheet, View } from "react-native";
import { openDay } from "../../hooks/common/navigation";
import useEntryDescription from "../../hooks/diary/useEntryDescription";
import PencilSketch from "../Sketch/PencilSketch";
import AppText from "./AppText";
import Card from "./Card";
import EntryLine from "./EntryLine";
import Touchable from "./Touchable";

const SKETCH_SIZE = 60;

/** A card that opens the entry's day. `sketch` is undefined while it loads. */
export default function EntryRow({ entry, sketch, caption, captionSuffix, children }) {
  const describeEntry = useEntryDescription();
  return (
    <Touchable
      aria-label={`${caption}, ${describeEntry(entry)}`}
      onPress={() => openDay(entry.date)}
    >
      <Card style={styles.card}>
        <View style={styles.sketch}>
          {sketch !== undefined && <PencilSketch sketch={sketch} size={SKETCH_SIZE} />}
        </View>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
            {captionSuffix}
          </AppText>
          <EntryLine text={entry.text}>{children}</EntryLine>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, padding: 12 },
  sketch: { width: SKETCH_SIZE, height: SKETCH_SIZE },
  texts: { flex: 1 },
  caption: { paddingHorizontal: 3 }
});
