import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { openEditor } from "../../hooks/common/navigation";
import { useDamagedMonthsQuery } from "../../hooks/diary/diaryQueries";
import useSearch from "../../hooks/search/useSearch";
import DamageNotice from "../Calendar/DamageNotice";
import AppText from "../common/AppText";
import MessageView from "../common/MessageView";
import SearchResultList from "./SearchResultList";

function SearchResults({ entries, query }) {
  const { t } = useLingui();
  const search = useSearch(entries, query);
  const { data: damagedMonths = [] } = useDamagedMonthsQuery();
  const isDamaged = damagedMonths.length > 0 || search.hasNoteError;
  const dayCount = search.records.length;
  const searchText = query.trim();

  function renderContent() {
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
    if (dayCount === 0 && !search.isSearchingNotes) {
      return (
        <MessageView
          slug="snail"
          title={t`Nothing found`}
          message={t`No day matches “${searchText}”. Try a shorter word, a drawing or a month.`}
        />
      );
    }
    return (
      <>
        <AppText
          variant="caption"
          color="textSecondary"
          aria-live="polite"
          isCompact
          style={styles.count}
        >
          {search.isSearchingNotes
            ? t`Looking through your notes…`
            : t`${plural(dayCount, { one: "# day", other: "# days" })}`}
        </AppText>
        <SearchResultList search={search} />
      </>
    );
  }

  return (
    <>
      {isDamaged && <DamageNotice scope="diary" style={styles.notice} />}
      {renderContent()}
    </>
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING, marginVertical: 4 },
  count: { paddingHorizontal: SCREEN_PADDING + 8, paddingTop: 4 }
});
