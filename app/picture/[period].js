import { useLocalSearchParams } from "expo-router";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import { DayPicture, MonthPicture, YearPicture } from "../../components/Picture/PeriodPicture";
import PicturePreview from "../../components/Picture/PicturePreview";
import { queryDay, queryMonth, queryYear } from "../../storage/diary/queries";
import { isValidDate } from "../../utils/dates/dates";

const PERIOD_TYPES = [
  { dateSuffix: "", query: queryDay, Picture: DayPicture },
  { dateSuffix: "-01", query: queryMonth, Picture: MonthPicture },
  { dateSuffix: "-01-01", query: queryYear, Picture: YearPicture }
];

export default function PictureScreen() {
  const { period } = useLocalSearchParams();
  const type = PERIOD_TYPES.find(({ dateSuffix }) => isValidDate(period + dateSuffix));
  if (!type) return <NotFoundScreen />;
  return <PicturePreview key={period} period={period} query={type.query} Picture={type.Picture} />;
}
