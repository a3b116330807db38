import { useLingui } from "@lingui/react/macro";
import { useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useEntryEditor from "../../hooks/editor/useEntryEditor";
import { applyStrokes } from "../../utils/editor/draft";
import Button from "../common/Button";
import Screen from "../common/Screen";
import SegmentedControl from "../common/SegmentedControl";
import TopBar from "../common/TopBar";
import DateButton from "./DateButton";
import DrawTab from "./DrawTab";
import LibraryTab from "./LibraryTab";
import LineCard from "./LineCard";
import WordTab from "./WordTab";
import YesterdayShortcut from "./YesterdayShortcut";

export default function EntryEditor({ session }) {
  const { t } = useLingui();
  const { haptics } = useServices();
  const { draft, setDraft, sketch, canSave, save } = useEntryEditor(session);
  const isDrawingSelected = sketch?.source === "drawn";
  const [tab, setTab] = useState(isDrawingSelected ? "draw" : "library");
  const [wordInput, setWordInput] = useState("");
  const [wasLineFocusedLast, setWasLineFocusedLast] = useState(true);
  const lineInputRef = useRef(null);
  const { isCompact } = useSafeFrame();
  const isCompactWithKeyboard = useKeyboardVisible() && isCompact;
  const isLineHidden = isCompactWithKeyboard && !wasLineFocusedLast;

  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));
  const handleTabFieldFocus = () => setWasLineFocusedLast(false);
  const changeDate = (date) => updateDraft({ date });

  const selectSketch = useCallback(
    (selection) => {
      haptics.playSelection();
      setDraft((current) => ({ ...current, selection }));
    },
    [haptics, setDraft]
  );
  const selectLibrarySketch = useCallback(
    (sketchId) => selectSketch({ type: "existing", sketchId }),
    [selectSketch]
  );

  function confirmSketch(selection) {
    selectSketch(selection);
    if (draft.text.trim() === "") lineInputRef.current?.focus();
  }

  function changeTab(newTab) {
    if (newTab === "draw") Keyboard.dismiss();
    setTab(newTab);
  }

  function openWordTab(word) {
    setWordInput(word);
    setTab("word");
  }

  return (
    <Screen avoidsKeyboard scrollsToBottomEdge={tab === "library"}>
      <TopBar
        isModal
        action={
          <Button
            label={t`Save`}
            isCompact
            disabled={!canSave}
            onPress={save}
            style={styles.save}
          />
        }
      >
        <DateButton date={draft.date} onChange={changeDate} />
      </TopBar>
      {draft.date === null && !draft.originalDate && <YesterdayShortcut onChange={changeDate} />}
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {/* On a small phone the keyboard leaves room for only the field that is being typed in. */}
        <View aria-hidden={isLineHidden} collapsable={false} style={isLineHidden && styles.hidden}>
          <LineCard
            text={draft.text}
            sketch={sketch}
            inputRef={lineInputRef}
            onChangeText={(text) => updateDraft({ text })}
            onFocus={() => setWasLineFocusedLast(true)}
          />
        </View>
        <SegmentedControl
          segments={[
            { value: "library", label: t`Library` },
            { value: "word", label: t`Word` },
            { value: "draw", label: t`Draw` }
          ]}
          selectedValue={tab}
          onChange={changeTab}
        />
      </View>
      {tab === "library" && (
        <LibraryTab
          text={draft.text}
          selectedId={sketch?.id}
          hidesSearch={isCompactWithKeyboard && wasLineFocusedLast}
          onSelect={selectLibrarySketch}
          onFieldFocus={handleTabFieldFocus}
          onSketchWord={openWordTab}
        />
      )}
      {tab === "word" && (
        <WordTab
          input={wordInput}
          selectedSketch={sketch}
          onChangeInput={setWordInput}
          onFieldFocus={handleTabFieldFocus}
          onUse={confirmSketch}
        />
      )}
      {tab === "draw" && (
        <DrawTab
          strokes={draft.strokes}
          onChange={(strokes) =>
            setDraft((current) => applyStrokes(current, strokes, isDrawingSelected))
          }
          onDone={() => confirmSketch(isDrawingSelected ? draft.selection : { type: "drawn" })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SCREEN_PADDING - 8, paddingHorizontal: 20 },
  header: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 6, paddingBottom: 10 },
  // With display "none", iOS would recreate the field and focus it again.
  hidden: { height: 0, overflow: "hidden" },
  compactHeader: { gap: 6, paddingTop: 0, paddingBottom: 6 }
});
