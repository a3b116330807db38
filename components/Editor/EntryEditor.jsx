import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useEntryEditor from "../../hooks/editor/useEntryEditor";
import useSketchPicker from "../../hooks/editor/useSketchPicker";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import DateButton from "./DateButton";
import DrawTab from "./DrawTab";
import EditorTabs from "./EditorTabs";
import LibraryTab from "./LibraryTab";
import LineCard from "./LineCard";
import SaveButton from "./SaveButton";
import WordTab from "./WordTab";
import YesterdayShortcut from "./YesterdayShortcut";

export default function EntryEditor({ session }) {
  const editor = useEntryEditor(session);
  const picker = useSketchPicker(editor);
  const { draft, sketch, dispatch } = editor;
  const { tab } = picker;
  const [wasLineFocusedLast, setWasLineFocusedLast] = useState(true);
  const lineInputRef = useRef(null);
  const { isCompact } = useSafeFrame();
  const isCompactWithKeyboard = useKeyboardVisible() && isCompact;
  const isLineHidden = isCompactWithKeyboard && !wasLineFocusedLast;
  // The shortcut appears at midnight, so it would move the canvas under the finger. On a small
  // phone it gives its room to the suggestions.
  const hasShortcutRoom = tab !== "draw" && !(isCompactWithKeyboard && draft.text !== "");

  // Stable callbacks let the memoized controls skip each keystroke.
  const changeDraft = useCallback((changes) => dispatch({ type: "change", changes }), [dispatch]);
  const changeDate = useCallback((date) => changeDraft({ date }), [changeDraft]);
  const handleFieldFocus = useCallback(() => setWasLineFocusedLast(false), []);

  function getLineLayout() {
    if (!isCompact) return "regular";
    if (isCompactWithKeyboard) return "compactWithKeyboard";
    return tab === "draw" && !picker.isDrawingFinished ? "singleRow" : "compact";
  }

  const tabProps = {
    editor,
    picker,
    onFieldFocus: handleFieldFocus,
    onConfirm() {
      if (draft.text.trim() === "") lineInputRef.current?.focus();
    }
  };

  return (
    <Screen avoidsKeyboard scrollsToBottomEdge={tab === "library"}>
      <TopBar isModal action={<SaveButton editor={editor} picker={picker} />}>
        <DateButton date={draft.date} onChange={changeDate} />
      </TopBar>
      {draft.date === null && hasShortcutRoom && <YesterdayShortcut onChange={changeDate} />}
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {/* On a small phone the keyboard leaves room for only the field that is being typed in. */}
        <View aria-hidden={isLineHidden} collapsable={false} style={isLineHidden && styles.hidden}>
          <LineCard
            text={draft.text}
            mood={draft.mood}
            sketch={sketch}
            layout={getLineLayout()}
            inputRef={lineInputRef}
            autoFocus={!session.openedDraft.isDrawingSelected}
            onChange={changeDraft}
            onFocus={() => setWasLineFocusedLast(true)}
          />
        </View>
        <EditorTabs tab={tab} onChange={picker.changeTab} />
      </View>
      {tab === "library" && <LibraryTab {...tabProps} wasLineFocusedLast={wasLineFocusedLast} />}
      {tab === "word" && <WordTab {...tabProps} />}
      {tab === "draw" && <DrawTab {...tabProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 10 },
  // With display "none", iOS would recreate the field and focus it again.
  hidden: { height: 0, overflow: "hidden" },
  compactHeader: { gap: 6, paddingTop: 0, paddingBottom: 6 }
});
