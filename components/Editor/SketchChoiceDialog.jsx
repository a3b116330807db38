import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import Dialog from "../common/Dialog";
import PencilSketch from "../Sketch/PencilSketch";
import Tile, { TILE_GAP, getTileSketchSize } from "./Tile";

/** Calls `onClose` with the sketch to save, or with null. */
export default function SketchChoiceDialog({ shownSketch, chosenSketch, onClose }) {
  const { t } = useLingui();
  const tileWidth = Math.floor(useSafeFrame().width * 0.41);
  const dismiss = () => onClose(null);
  const options = [
    { sketch: shownSketch, caption: t`The new one` },
    { sketch: chosenSketch, caption: t`Chosen earlier` }
  ];

  return (
    <Dialog
      title={t`Which drawing?`}
      message={t`Tap the one to save.`}
      actions={[{ label: t`Cancel`, variant: "plain", onPress: dismiss }]}
      onDismiss={dismiss}
    >
      <View style={styles.options}>
        {options.map(({ sketch, caption }) => (
          <Tile key={caption} caption={caption} width={tileWidth} onPress={() => onClose(sketch)}>
            <PencilSketch sketch={sketch} size={getTileSketchSize(tileWidth)} />
          </Tile>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", justifyContent: "center", gap: TILE_GAP, paddingTop: 8 }
});
