import { useMemoriesQuery } from "../../hooks/diary/diaryQueries";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useToday } from "../../contexts/CalendarContext";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EntryRow from "../common/EntryRow";

export default function OnThisDay() {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useMemoriesQuery(today, isExpanded ? Infinity : 1);
  if (!data?.memories.length) return null;

  return (
    <View style={styles.list}>
      {data.memories.map((memory) => (
        <EntryRow key={memory.entry.date} {...memory} />
      ))}
      {data.hasMore && (
        <Button
          label="Earlier years"
          icon="chevron-down"
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && !data.hasMore && data.memories.length === 1 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Nothing earlier on this date.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }
});
