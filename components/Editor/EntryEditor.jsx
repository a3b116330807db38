import { useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import useEntryEditor from "../../hooks/editor/useEntryEditor";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { applyStrokes } from "../../utils/editor/draft";
import Button from "../common/Button";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import DateButton from "./DateButton";
import DrawTab from "./DrawTab";
import LibraryTab from "./LibraryTab";
import LineCard from "./LineCard";
import SketchTabs from "./SketchTabs";
import WordTab from "./WordTab";
import YesterdayShortcut from "./YesterdayShortcut";

export default function EntryEditor({ session }) {
  const { haptics } = useServices();
  const { draft, setDraft, sketch, canSave, save } = useEntryEditor(session);
  const isDrawingSelected = sketch?.source === "drawn";
  const [tab, setTab] = useState(isDrawingSelected ? "Draw" : "Library");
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
    if (newTab === "Draw") Keyboard.dismiss();
    setTab(newTab);
  }

  function openWordTab(word) {
    setWordInput(word);
    setTab("Word");
  }

  return (
    <Screen avoidsKeyboard scrollsToBottomEdge={tab === "Library"}>
      <TopBar
        isModal
        action={
          <Button label="Save" isCompact disabled={!canSave} onPress={save} style={styles.save} />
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
        <SketchTabs tab={tab} onChange={changeTab} />
      </View>
      {tab === "Library" && (
        <LibraryTab
          text={draft.text}
          selectedId={sketch?.id}
          hidesSearch={isCompactWithKeyboard && wasLineFocusedLast}
          onSelect={selectLibrarySketch}
          onFieldFocus={handleTabFieldFocus}
          onSketchWord={openWordTab}
        />
      )}
      {tab === "Word" && (
        <WordTab
          input={wordInput}
          selectedSketch={sketch}
          onChangeInput={setWordInput}
          onFieldFocus={handleTabFieldFocus}
          onUse={confirmSketch}
        />
      )}
      {tab === "Draw" && (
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
