import { useLingui } from "@lingui/react/macro";
import { useCallback, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_WORD_LENGTH } from "../../constants/limits";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useLibraryRows from "../../hooks/editor/useLibraryRows";
import { TILES_PER_ROW } from "../../utils/editor/libraryRows";
import AppText from "../common/AppText";
import Button from "../common/Button";
import LimitedTextField from "./LimitedTextField";
import OwnSectionLabel from "./OwnSectionLabel";
import SectionLabel from "./SectionLabel";
import Suggestions from "./Suggestions";
import { TILE_GAP } from "./Tile";
import TileRow from "./TileRow";

const scrollToTop = (list) => list?.scrollToOffset({ offset: 0, animated: false });

export default function LibraryTab({ editor, picker, wasLineFocusedLast, onFieldFocus }) {
  const { t } = useLingui();
  const { width, isCompact } = useSafeFrame();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const [input, setInput] = useState("");
  const [showsAllOwn, setShowsAllOwn] = useState(false);
  // Above the keyboard there is room for the suggestions or for a search, but not for both.
  const hidesSearch = isCompact && isKeyboardVisible && wasLineFocusedLast;
  const query = hidesSearch ? "" : input.trim();
  const hidesSuggestions = !wasLineFocusedLast && (isKeyboardVisible || query !== "");
  const { rows, canShowAllOwn, hasOwnSketches } = useLibraryRows(query, showsAllOwn);
  const tileWidth = (width - 2 * SCREEN_PADDING - (TILES_PER_ROW - 1) * TILE_GAP) / TILES_PER_ROW;
  const selectedId = editor.sketch?.id;
  const { selectSketch } = picker;

  // Typing brings the suggestions or the best results, at the top of the list, back into view.
  const listRef = useRef(null);
  useEffect(() => {
    scrollToTop(listRef.current);
  }, [editor.draft.text, query]);

  const handleSearchFocus = useCallback(() => {
    scrollToTop(listRef.current);
    onFieldFocus();
  }, [onFieldFocus]);

  const renderRow = useCallback(
    ({ item: { section, tiles } }) => {
      if (tiles) {
        return (
          <TileRow
            tiles={tiles}
            tileWidth={tileWidth}
            selectedId={selectedId}
            onSelect={selectSketch}
          />
        );
      }
      if (section !== "own") return <SectionLabel section={section} />;
      return (
        <OwnSectionLabel
          isEmpty={!hasOwnSketches}
          canExpand={canShowAllOwn}
          isExpanded={showsAllOwn}
          onChangeExpanded={setShowsAllOwn}
        />
      );
    },
    [tileWidth, selectedId, selectSketch, hasOwnSketches, canShowAllOwn, showsAllOwn]
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      // Memoizes the rows, so that a keystroke renders only the header.
      strictMode
      initialNumToRender={7}
      windowSize={5}
      // Android would take the focus from the search field when the rows change.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, { paddingBottom: bottom + TILE_GAP }]}
      ListHeaderComponent={
        <View>
          {!hidesSuggestions && !hidesSearch && <SectionLabel section="suggested" />}
          {!hidesSuggestions && (
            <Suggestions editor={editor} picker={picker} tileWidth={tileWidth} />
          )}
          {!hidesSearch && (
            <LimitedTextField
              label={t`Search drawings`}
              isSearch
              value={input}
              maxLength={MAX_WORD_LENGTH}
              onChangeText={setInput}
              onFocus={handleSearchFocus}
              style={styles.search}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.noResult}>
          <AppText color="textSecondary" isCentered>
            {t`No drawing of that in the library yet.`}
          </AppText>
          <Button
            label={t`Sketch “${query}”`}
            icon="edit-2"
            variant="secondary"
            onPress={() => picker.sketchQuery(query)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { marginTop: 4, marginBottom: TILE_GAP },
  list: { paddingHorizontal: SCREEN_PADDING },
  noResult: { alignItems: "center", gap: 12, paddingTop: 16 }
});
