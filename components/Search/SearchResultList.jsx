import { useEffect, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { insertMonthHeadings } from "../../utils/search/searchEntries";
import AppText from "../common/AppText";
import SearchResultRow from "./SearchResultRow";

/** `search` is the result of useSearch. */
export default function SearchResultList({ search: { records, terms, searchIndex, noteMatches } }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { formatMonthAndYear } = useDateFormat();
  const listRef = useRef(null);
  const { rows, headingIndexes } = useMemo(() => insertMonthHeadings(records), [records]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  const renderRow = ({ item: { entry, month } }) =>
    entry ? (
      <View style={styles.row}>
        <SearchResultRow
          entry={entry}
          terms={terms}
          searchIndex={searchIndex}
          noteMatch={noteMatches?.get(entry.date)}
        />
      </View>
    ) : (
      <AppText
        variant="handwriting"
        color="textSecondary"
        role="heading"
        isCompact
        style={styles.heading}
      >
        {formatMonthAndYear(month)}
      </AppText>
    );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      stickyHeaderIndices={headingIndexes}
      // Android misplaces clipped rows in a list with sticky headers.
      removeClippedSubviews={false}
      initialNumToRender={9}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={{ paddingBottom: bottom + SCREEN_PADDING }}
      testID="search-results"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  row: { paddingHorizontal: SCREEN_PADDING, paddingTop: 2, paddingBottom: 8 },
  heading: {
    paddingHorizontal: SCREEN_PADDING + 8,
    paddingVertical: 4,
    backgroundColor: colors.background
  }
}));
