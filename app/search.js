import { useLingui } from "@lingui/react/macro";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "../components/common/IconButton";
import LoadingView from "../components/common/LoadingView";
import ReadErrorView from "../components/common/ReadErrorView";
import Screen from "../components/common/Screen";
import LimitedTextField from "../components/Editor/LimitedTextField";
import SearchResults from "../components/Search/SearchResults";
import { MAX_TEXT_LENGTH } from "../constants/limits";
import { goBack } from "../hooks/common/navigation";
import { useAllEntriesQuery } from "../hooks/diary/diaryQueries";

export default function SearchScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  // The field shows a keystroke first, and the next keystroke can interrupt the list's render.
  const deferredQuery = useDeferredValue(query);
  const { data: entries, error, refetch } = useAllEntriesQuery();

  return (
    <Screen avoidsKeyboard scrollsToBottomEdge>
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label={t`Back`} onPress={goBack} />
        <LimitedTextField
          label={t`Search your diary`}
          isSearch
          value={query}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={setQuery}
          style={styles.field}
        />
      </View>
      {error && <ReadErrorView onRetry={refetch} />}
      {!error && !entries && <LoadingView />}
      {entries && <SearchResults entries={entries} query={deferredQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 8,
    paddingRight: 16,
    paddingTop: 2,
    paddingBottom: 6
  },
  field: { flex: 1 }
});
