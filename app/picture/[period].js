import { useLocalSearchParams } from "expo-router";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import { DayPicture, MonthPicture, YearPicture } from "../../components/Picture/PeriodPicture";
import PicturePreview from "../../components/Picture/PicturePreview";
import { useDayQuery, useMonthQuery, useYearQuery } from "../../hooks/diary/diaryQueries";
import { getPeriodType } from "../../utils/dates/periods";

function DayPreview({ period }) {
  return <PicturePreview period={period} query={useDayQuery(period)} Picture={DayPicture} />;
}

function MonthPreview({ period }) {
  return <PicturePreview period={period} query={useMonthQuery(period)} Picture={MonthPicture} />;
}

function YearPreview({ period }) {
  return <PicturePreview period={period} query={useYearQuery(period)} Picture={YearPicture} />;
}

const PREVIEWS = { day: DayPreview, month: MonthPreview, year: YearPreview };

export default function PictureScreen() {
  const { period } = useLocalSearchParams();
  const Preview = PREVIEWS[getPeriodType(period)];
  return Preview ? <Preview key={period} period={period} /> : <NotFoundScreen />;
}
