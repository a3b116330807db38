import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";
import { useToday } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useMemoriesQuery } from "../../hooks/diary/diaryQueries";
import AppText from "../common/AppText";
import EntryRow from "../common/EntryRow";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Calls `onExpanded` with the list's layout once it shows the earlier years. */
export default function OnThisDay({ onExpanded }) {
  const { t } = useLingui();
  const styles = useStyles();
  const today = useToday();
  const [expandedDate, setExpandedDate] = useState(null);
  const isExpanded = expandedDate === today;
  const { data } = useMemoriesQuery(today, isExpanded ? Infinity : 1);
  if (!data?.memories.length) return null;

  function getCaption({ type, yearCount }) {
    if (type === "weekAgo") return t`One week ago`;
    if (type === "monthAgo") return t`One month ago`;
    return type === "leapDay"
      ? t`${plural(yearCount, { one: "One year ago, on leap day", other: "# years ago, on leap day" })}`
      : t`${plural(yearCount, { one: "One year ago today", other: "# years ago today" })}`;
  }

  function handleLayout({ nativeEvent }) {
    if (isExpanded) onExpanded(nativeEvent.layout);
  }

  const expandButton = (
    <Touchable onPress={() => setExpandedDate(today)} style={styles.expandButton}>
      <AppText variant="caption" color="textSecondary" isCentered maxScale={1}>
        {t`Earlier years`}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );

  return (
    <View style={styles.list} onLayout={handleLayout} testID="on-this-day">
      {data.memories.map(({ entry, sketch, occasion }) => (
        <EntryRow
          key={entry.date}
          entry={entry}
          sketch={sketch}
          caption={getCaption(occasion)}
          numberOfLines={isExpanded ? undefined : 2}
          accessory={data.hasMore && expandButton}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 10 },
  expandButton: {
    width: 72,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 12,
    borderLeftWidth: 1,
    borderLeftColor: colors.border
  }
}));
