import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useToday } from "../../contexts/CalendarContext";
import { useMemoriesQuery } from "../../hooks/diary/diaryQueries";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EntryRow from "../common/EntryRow";

export default function OnThisDay() {
  const { t } = useLingui();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useMemoriesQuery(today, isExpanded ? Infinity : 1);
  if (!data?.memories.length) return null;

  function getCaption({ type, yearCount }) {
    if (type === "weekAgo") return t`One week ago`;
    if (type === "monthAgo") return t`One month ago`;
    return type === "leapDay"
      ? t`${plural(yearCount, { one: "One year ago, on leap day", other: "# years ago, on leap day" })}`
      : t`${plural(yearCount, { one: "One year ago today", other: "# years ago today" })}`;
  }

  return (
    <View style={styles.list}>
      {data.memories.map(({ entry, sketch, occasion }) => (
        <EntryRow key={entry.date} entry={entry} sketch={sketch} caption={getCaption(occasion)} />
      ))}
      {data.hasMore && (
        <Button
          label={t`Earlier years`}
          icon="chevron-down"
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && !data.hasMore && data.memories.length === 1 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t`Nothing earlier on this date.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }
});
