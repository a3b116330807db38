import { router, useLocalSearchParams } from "expo-router";
import YearPage from "../../components/Calendar/YearPage";
import YearStepper from "../../components/Calendar/YearStepper";
import BottomActions from "../../components/common/BottomActions";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import ReadErrorView from "../../components/common/ReadErrorView";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import useDiaryQuery from "../../hooks/diary/useDiaryQuery";
import { queryYear } from "../../storage/diary/queries";
import { isValidDate } from "../../utils/dates/dates";
import { openPicture } from "../../hooks/common/navigation";

function YearOverview({ year }) {
  const { showMonth } = useVisibleMonth();
  const { data, error, retry } = useDiaryQuery(queryYear, year);

  function openMonth(month) {
    showMonth(month);
    router.dismissTo("/");
  }

  if (error) return <ReadErrorView onRetry={retry} />;
  return (
    <>
      <YearPage year={year} daysByDate={data?.daysByDate} onMonthPress={openMonth} />
      <BottomActions
        buttons={[{ label: "Save image", icon: "download", onPress: () => openPicture(year) }]}
      />
    </>
  );
}

export default function YearScreen() {
  const params = useLocalSearchParams();
  if (!isValidDate(`${params.year}-01-01`)) return <NotFoundScreen />;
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
