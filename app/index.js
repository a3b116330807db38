import { useState } from "react";
import { StyleSheet, View } from "react-native";
import BackupCard from "../components/Backup/BackupCard";
import ExistingDiaryLinks from "../components/Calendar/ExistingDiaryLinks";
import FirstDayPrompt from "../components/Calendar/FirstDayPrompt";
import MonthActions from "../components/Calendar/MonthActions";
import MonthPage from "../components/Calendar/MonthPage";
import MonthTitle from "../components/Calendar/MonthTitle";
import TodayBar from "../components/Calendar/TodayBar";
import Pager from "../components/common/Pager";
import Screen from "../components/common/Screen";
import RecoveryCard from "../components/Recovery/RecoveryCard";
import { SCREEN_PADDING } from "../constants/layout";
import { useVisibleMonth } from "../contexts/VisibleMonthContext";
import useIsDiaryEmpty from "../hooks/calendar/useIsDiaryEmpty";
import useMonthRange from "../hooks/diary/useMonthRange";
import { getYear, shiftMonth } from "../utils/dates/dates";

export default function MonthScreen() {
  const { month, showMonth } = useVisibleMonth();
  const { firstMonth, lastMonth } = useMonthRange();
  const isDiaryEmpty = useIsDiaryEmpty();
  // A status card takes the space of the memory, or of the first day's prompt.
  const [hasStatusCard, setHasStatusCard] = useState(false);
  const previousMonth = month > firstMonth ? shiftMonth(month, -1) : null;
  const nextMonth = month < lastMonth ? shiftMonth(month, 1) : null;

  return (
    <Screen>
      <TodayBar year={getYear(month)} />
      <MonthTitle
        month={month}
        previousMonth={previousMonth}
        nextMonth={nextMonth}
        onChange={showMonth}
      />
      <Pager
        current={month}
        previous={previousMonth}
        next={nextMonth}
        onChange={showMonth}
        renderPage={(key) => <MonthPage month={key} hasStatusCard={hasStatusCard} />}
        testID="month-pager"
      />
      <View
        onLayout={({ nativeEvent }) => setHasStatusCard(nativeEvent.layout.height > 0)}
        testID="status-area"
      >
        <RecoveryCard
          style={styles.statusCard}
          fallback={<BackupCard style={styles.statusCard} />}
        />
      </View>
      {isDiaryEmpty && !hasStatusCard && <FirstDayPrompt />}
      <MonthActions month={month} onChange={showMonth} />
      {isDiaryEmpty && <ExistingDiaryLinks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { marginHorizontal: SCREEN_PADDING, marginVertical: 4 }
});
