import { ScrollView } from "react-native";
import FirstDayPrompt from "../components/Calendar/FirstDayPrompt";
import MonthActions from "../components/Calendar/MonthActions";
import MonthPage from "../components/Calendar/MonthPage";
import MonthTitle from "../components/Calendar/MonthTitle";
import OnThisDay from "../components/Calendar/OnThisDay";
import TodayBar from "../components/Calendar/TodayBar";
import Pager from "../components/common/Pager";
import Screen from "../components/common/Screen";
import { useToday } from "../contexts/CalendarContext";
import { useStoredState } from "../contexts/StorageContext";
import { useVisibleMonth } from "../contexts/VisibleMonthContext";
import useSafeFrame from "../hooks/common/useSafeFrame";
import useMonthRange from "../hooks/diary/useMonthRange";
import { getMonth, getYear, shiftMonth } from "../utils/dates/dates";

// TodayBar, MonthTitle and MonthActions.
const BARS_HEIGHT = 182;
// On a small phone, room for the first-day prompt or the top of the "On this day" card.
const BELOW_GRID_HEIGHT = 32;

export default function MonthScreen() {
  const today = useToday();
  const frame = useSafeFrame();
  const { month, showMonth } = useVisibleMonth();
  const { firstMonth, lastMonth } = useMonthRange();
  const isDiaryEmpty = useStoredState((state) => state.months.length === 0);
  const previousMonth = month > firstMonth ? shiftMonth(month, -1) : null;
  const nextMonth = month < lastMonth ? shiftMonth(month, 1) : null;
  const pageHeight = frame.height - BARS_HEIGHT - BELOW_GRID_HEIGHT;

  return (
    <Screen>
      <TodayBar year={getYear(month)} />
      <MonthTitle
        month={month}
        previousMonth={previousMonth}
        nextMonth={nextMonth}
        onChange={showMonth}
      />
      <ScrollView alwaysBounceVertical={false}>
        <Pager
          current={month}
          previous={previousMonth}
          next={nextMonth}
          onChange={showMonth}
          renderPage={(key) => <MonthPage month={key} width={frame.width} height={pageHeight} />}
          testID="month-pager"
        />
        {month === getMonth(today) && <OnThisDay />}
      </ScrollView>
      {isDiaryEmpty && <FirstDayPrompt />}
      <MonthActions month={month} onChange={showMonth} />
    </Screen>
  );
}
