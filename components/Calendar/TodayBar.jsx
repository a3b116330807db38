import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import useIsDiaryEmpty from "../../hooks/calendar/useIsDiaryEmpty";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import AppMark from "../Sketch/AppMark";

/** The top of the Month screen: the mark, today's date and the ways to the other screens. */
export default function TodayBar({ year }) {
  const { t } = useLingui();
  const today = useToday();
  const { formatDay, formatShortDay, formatWeekday } = useDateFormat();
  const { isNarrow } = useSafeFrame();
  const isDiaryEmpty = useIsDiaryEmpty();

  return (
    <View style={styles.bar}>
      <AppMark size={isNarrow ? 42 : 52} />
      <View accessible style={styles.date}>
        <AppText variant="handwriting" color="textSecondary" isCompact>
          {isNarrow ? formatShortDay(today) : formatDay(today)}
        </AppText>
        <AppText variant="handwritingSmall" color="textSecondary" isCompact style={styles.weekday}>
          {formatWeekday(today)}
        </AppText>
      </View>
      {!isDiaryEmpty && (
        <IconButton icon="search" label={t`Search`} onPress={() => router.navigate("/search")} />
      )}
      <IconButton
        icon="grid"
        label={t`Year view`}
        onPress={() => router.navigate(`/year/${year}`)}
      />
      <IconButton
        icon="settings"
        label={t`Settings`}
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 60, flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingRight: 8 },
  date: { flex: 1, marginLeft: 6 },
  weekday: { marginTop: -6 }
});
