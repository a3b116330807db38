import { memo, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useColors } from "../../contexts/ThemeContext";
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
  const colors = useColors();
  const note = day?.entry.note ?? "";
  const hasNote = note !== "";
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
      style={hasNote && [styles.listWithNote, { borderBottomColor: colors.border }]}
      contentContainerStyle={[styles.content, hasNote && styles.contentWithNote]}
    />
  );
}

export default memo(DayPage);

const styles = StyleSheet.create({
  // The hairline separates a scrolling note from the footer's links.
  listWithNote: { borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  contentWithNote: { paddingBottom: 10 },
  header: { flexGrow: 1, gap: 14, paddingBottom: 10 },
  paragraph: { paddingHorizontal: 12, paddingVertical: 8 }
});
