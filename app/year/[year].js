import { router, useLocalSearchParams } from "expo-router";
import YearOverview from "../../components/Calendar/YearOverview";
import YearStepper from "../../components/Calendar/YearStepper";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";
import useMonthRange from "../../hooks/diary/useMonthRange";
import { getYear } from "../../utils/dates/dates";
import { getPeriodType } from "../../utils/dates/periods";

export default function YearScreen() {
  const params = useLocalSearchParams();
  const { lastMonth } = useMonthRange();
  const year = Number(params.year);
  if (getPeriodType(params.year) !== "year" || year > getYear(lastMonth)) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar>
        <YearStepper year={year} onChange={(value) => router.setParams({ year: String(value) })} />
      </TopBar>
      <YearOverview year={year} />
    </Screen>
  );
}
