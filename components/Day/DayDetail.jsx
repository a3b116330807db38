import { useLingui } from "@lingui/react/macro";
import { router, useIsFocused } from "expo-router";
import { useToday } from "../../contexts/CalendarContext";
import { openEditor } from "../../hooks/common/navigation";
import { useNearbyDatesQuery } from "../../hooks/diary/diaryQueries";
import { getMonth } from "../../utils/dates/dates";
import MessageView from "../common/MessageView";
import Pager from "../common/Pager";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import DayActions from "./DayActions";
import DayFooter from "./DayFooter";
import DayHeading from "./DayHeading";
import DayPage from "./DayPage";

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
      <TopBar action={hasEntry && <DayActions date={date} />} />
      {error && <ReadErrorView onRetry={refetch} />}
      {dates && !hasEntry && isFocused && (
        <>
          <DayHeading date={date} />
          <MessageView
            slug="writing"
            title={t`A blank day`}
            message={date > today ? t`This day hasn't come yet.` : t`Nothing is written here yet.`}
            actionLabel={date > today ? null : t`Add this day`}
            onAction={() => openEditor({ date })}
          />
        </>
      )}
      {hasEntry && (
        <>
          <Pager
            current={date}
            previous={previousDate}
            next={nextDate}
            onChange={showDate}
            renderPage={renderDayPage}
            testID="day-pager"
          />
          <DayFooter
            date={date}
            previousDate={previousDate}
            nextDate={nextDate}
            onChange={showDate}
          />
        </>
      )}
    </Screen>
  );
}
