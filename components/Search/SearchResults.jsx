import { useLingui } from "@lingui/react/macro";
import { memo, useCallback, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { openEditor } from "../../hooks/common/navigation";
import {
  createSearchIndex,
  listQueryTerms,
  listResultRows
} from "../../utils/search/searchEntries";
import AppText from "../common/AppText";
import MessageView from "../common/MessageView";
import SearchResultRow from "./SearchResultRow";

function SearchResults({ entries, query }) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const { formatMonthAndYear } = useDateFormat();
  const searchIndex = useMemo(() => createSearchIndex(entries), [entries]);
  const terms = useMemo(() => listQueryTerms(query), [query]);
  const rows = useMemo(() => listResultRows(searchIndex, terms), [searchIndex, terms]);

  const renderRow = useCallback(
    ({ item: { entry, month } }) =>
      entry ? (
        <SearchResultRow entry={entry} terms={terms} />
      ) : (
        <AppText variant="handwriting" color="textSecondary" role="heading" style={styles.heading}>
          {formatMonthAndYear(month)}
        </AppText>
      ),
    [terms, formatMonthAndYear]
  );

  if (entries.length === 0) {
    return (
      <MessageView
        slug="book"
        title={t`No days yet`}
        message={t`Every day you record will be listed here.`}
        actionLabel={t`Add your first day`}
        onAction={() => openEditor()}
      />
    );
  }
  if (rows.length === 0) {
    const searchText = query.trim();
    return (
      <MessageView
        slug="snail"
        title={t`Nothing found`}
        message={t`No line or drawing matches “${searchText}”. Try a shorter word.`}
      />
    );
  }
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={9}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, { paddingBottom: bottom + SCREEN_PADDING }]}
    />
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  heading: { marginTop: 8, marginLeft: 6 }
});
