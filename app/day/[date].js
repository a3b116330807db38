import { useLocalSearchParams } from "expo-router";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import DayDetail from "../../components/Day/DayDetail";
import { isValidDate } from "../../utils/dates/dates";

export default function DayScreen() {
  const { date } = useLocalSearchParams();
  if (!isValidDate(date)) return <NotFoundScreen message="That date isn't in the calendar." />;
  return <DayDetail date={date} />;
}
