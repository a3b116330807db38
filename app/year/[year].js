import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import YearPage from "../../components/Calendar/YearPage";
import YearStepper from "../../components/Calendar/YearStepper";
import BottomActions from "../../components/common/BottomActions";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import ReadErrorView from "../../components/common/ReadErrorView";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { openPicture } from "../../hooks/common/navigation";
import { useYearQuery } from "../../hooks/diary/diaryQueries";
import { getPeriodType } from "../../utils/dates/periods";

function YearOverview({ year }) {
  const { t } = useLingui();
  const { showMonth } = useVisibleMonth();
  const { data, error, refetch } = useYearQuery(year);

  function openMonth(month) {
    showMonth(month);
    router.dismissTo("/");
  }

  if (error) return <ReadErrorView onRetry={refetch} />;
  return (
    <>
      <YearPage year={year} daysByDate={data?.daysByDate} onMonthPress={openMonth} />
      <BottomActions
        buttons={[{ label: t`Save image`, icon: "download", onPress: () => openPicture(year) }]}
      />
    </>
  );
}

export default function YearScreen() {
  const params = useLocalSearchParams();
  if (getPeriodType(params.year) !== "year") return <NotFoundScreen />;
  const year = Number(params.year);

  return (
    <Screen>
      <TopBar>
        <YearStepper year={year} onChange={(value) => router.setParams({ year: String(value) })} />
      </TopBar>
      <YearOverview key={year} year={year} />
    </Screen>
  );
}
