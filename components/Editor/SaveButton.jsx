import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useOverlay } from "../../contexts/OverlayContext";
import { normalizeEntryText } from "../../utils/text/entryText";
import Button from "../common/Button";
import SketchChoiceDialog from "./SketchChoiceDialog";

export default function SaveButton({ editor, picker }) {
  const { t } = useLingui();
  const { showOverlay } = useOverlay();
  const { draft, sketch, saveDraft } = editor;
  const { tab, unusedSketch, wordSketch } = picker;
  // While a word is being sketched, Save would store the sketch that it is about to replace.
  const isSketching = tab === "word" ? wordSketch.isLoading : wordSketch.isLoadingFromLine;
  const canSave = sketch !== null && normalizeEntryText(draft.text) !== "" && !isSketching;

  function chooseSketch() {
    if (!unusedSketch) return sketch;
    return showOverlay((close) => (
      <SketchChoiceDialog shownSketch={unusedSketch} chosenSketch={sketch} onClose={close} />
    ));
  }

  return (
    <Button
      label={t`Save`}
      isCompact
      disabled={!canSave}
      onPress={() => saveDraft(chooseSketch)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SCREEN_PADDING - 8, minWidth: 76 }
});
