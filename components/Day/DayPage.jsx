import { memo, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDayQuery } from "../../hooks/diary/diaryQueries";
import { splitNote } from "../../utils/day/splitNote";
import AppText from "../common/AppText";
import ReadErrorView from "../common/ReadErrorView";
import DayCard from "./DayCard";
import DayHeading from "./DayHeading";

const renderParagraph = ({ item }) => (
  <AppText selectable style={styles.paragraph}>
    {item}
  </AppText>
);

/** The day's card above its note. The note is a virtualized list, because it has no length limit. */
function DayPage({ date }) {
  const { data: day, error, refetch } = useDayQuery(date);
  const note = day?.entry.note ?? "";
  const paragraphs = useMemo(() => splitNote(note), [note]);
  if (error) return <ReadErrorView onRetry={refetch} />;

  return (
    <FlatList
      data={paragraphs}
      renderItem={renderParagraph}
      initialNumToRender={4}
      windowSize={5}
      // Android cannot select text in a list that detaches its rows.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          <DayHeading date={date} />
          {day && <DayCard day={day} />}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(DayPage);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  header: { flexGrow: 1, gap: 14, paddingBottom: 10 },
  paragraph: { paddingHorizontal: 12, paddingVertical: 8 }
});
