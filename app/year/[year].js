import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import YearOverview from "../../components/Calendar/YearOverview";
import YearStepper from "../../components/Calendar/YearStepper";
import IconButton from "../../components/common/IconButton";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";
import { useStoredState } from "../../contexts/StorageContext";
import { openBook } from "../../hooks/common/navigation";
import useMonthRange from "../../hooks/diary/useMonthRange";
import { getYear } from "../../utils/dates/dates";
import { getPeriodType } from "../../utils/dates/periods";

export default function YearScreen() {
  const { t } = useLingui();
  const params = useLocalSearchParams();
  const { lastMonth } = useMonthRange();
  const year = Number(params.year);
  const hasEntries = useStoredState((state) =>
    state.months.some((month) => getYear(month) === year)
  );
  if (getPeriodType(params.year) !== "year" || year > getYear(lastMonth)) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar
        action={
          hasEntries && (
            <IconButton icon="book-open" label={t`Make a book`} onPress={() => openBook(year)} />
          )
        }
      >
        <YearStepper year={year} onChange={(value) => router.setParams({ year: String(value) })} />
      </TopBar>
      <YearOverview year={year} />
    </Screen>
  );
}
