import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import NotFoundScreen from "../../components/common/NotFoundScreen";
import DayDetail from "../../components/Day/DayDetail";
import { isValidDate } from "../../utils/dates/dates";

export default function DayScreen() {
  const { t } = useLingui();
  const { date } = useLocalSearchParams();
  if (!isValidDate(date)) return <NotFoundScreen message={t`That date isn't in the calendar.`} />;
  return <DayDetail date={date} />;
}
