import { useLingui } from "@lingui/react/macro";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_WORD_LENGTH } from "../../constants/limits";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { useRecentSketchIdsQuery } from "../../hooks/diary/diaryQueries";
import { TILES_PER_ROW, listBrowseRows, listSearchRows } from "../../utils/editor/libraryRows";
import { limitInput } from "../../utils/text/entryText";
import AppText from "../common/AppText";
import Button from "../common/Button";
import TextField from "../common/TextField";
import SectionLabel from "./SectionLabel";
import Suggestions from "./Suggestions";
import TileRow, { TILE_GAP } from "./TileRow";

export default function LibraryTab({
  text,
  selectedId,
  hidesSearch,
  onSelect,
  onFieldFocus,
  onSketchWord
}) {
  const { t } = useLingui();
  const { width } = useSafeFrame();
  const { bottom } = useSafeAreaInsets();
  const [input, setInput] = useState("");
  const { data: recentSketchIds } = useRecentSketchIdsQuery(TILES_PER_ROW);
  const query = hidesSearch ? "" : input.trim();
  const tileSize = (width - 2 * SCREEN_PADDING - (TILES_PER_ROW - 1) * TILE_GAP) / TILES_PER_ROW;

  // Typing the line brings its suggestions, at the top of the list, back into view.
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  const rows = useMemo(
    () => (query ? listSearchRows(query) : listBrowseRows(recentSketchIds ?? [])),
    [query, recentSketchIds]
  );
  const renderRow = useCallback(
    ({ item: { section, sketches } }) =>
      section ? (
        <SectionLabel section={section} />
      ) : (
        <TileRow
          sketches={sketches}
          tileSize={tileSize}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ),
    [tileSize, selectedId, onSelect]
  );

  return (
    <>
      {!hidesSearch && (
        <TextField
          label={t`Search drawings`}
          isSearch
          value={input}
          onChangeText={(value) => setInput(limitInput(value, input, MAX_WORD_LENGTH))}
          onFocus={onFieldFocus}
          style={styles.search}
        />
      )}
      <FlatList
        // A search starts at the top of its results.
        key={query ? "search" : "browse"}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottom + TILE_GAP }]}
        ListHeaderComponent={
          query ? null : (
            <Suggestions
              text={text}
              tileSize={tileSize}
              selectedId={selectedId}
              onSelect={onSelect}
            />
          )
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
              onPress={() => onSketchWord(query)}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginBottom: 6 },
  list: { paddingHorizontal: SCREEN_PADDING, paddingTop: 2 },
  noResult: { alignItems: "center", gap: 12, paddingTop: 16 }
});
