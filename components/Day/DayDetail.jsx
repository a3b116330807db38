import { useLingui } from "@lingui/react/macro";
import { router, useIsFocused } from "expo-router";
import { StyleSheet } from "react-native";
import { useToday } from "../../contexts/CalendarContext";
import { openEditor, openPicture } from "../../hooks/common/navigation";
import { useNearbyDatesQuery } from "../../hooks/diary/diaryQueries";
import { getMonth } from "../../utils/dates/dates";
import IconButton from "../common/IconButton";
import MessageView from "../common/MessageView";
import Pager from "../common/Pager";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import DayActions from "./DayActions";
import DayPage from "./DayPage";
import NeighbourLinks from "./NeighbourLinks";

const showDate = (date) => router.setParams({ date });
const renderDayPage = (date) => <DayPage date={date} />;

export default function DayDetail({ date }) {
  const { t } = useLingui();
  const today = useToday();
  const isFocused = useIsFocused();
  const { data: dates, error, refetch } = useNearbyDatesQuery(getMonth(date));
  const index = dates?.indexOf(date) ?? -1;
  const hasEntry = index >= 0;
  const previousDate = dates?.[index - 1] ?? null;
  const nextDate = dates?.[index + 1] ?? null;

  return (
    <Screen>
      <TopBar
        action={
          hasEntry && (
            <IconButton icon="share" label={t`Share this day`} onPress={() => openPicture(date)} />
          )
        }
      />
      {error && <ReadErrorView onRetry={refetch} />}
      {dates && !hasEntry && isFocused && (
        <MessageView
          slug="writing"
          title={t`A blank day`}
          message={date > today ? t`This day hasn't come yet.` : t`Nothing is written here yet.`}
          actionLabel={date > today ? null : t`Add this day`}
          onAction={() => openEditor({ date })}
        />
      )}
      {hasEntry && (
        <>
          <Pager
            current={date}
            previous={previousDate}
            next={nextDate}
            onChange={showDate}
            renderPage={renderDayPage}
            style={styles.pager}
            testID="day-pager"
          />
          <NeighbourLinks
            date={date}
            previousDate={previousDate}
            nextDate={nextDate}
            onChange={showDate}
          />
          <DayActions date={date} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 }
});
