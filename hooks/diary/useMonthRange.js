import { MIN_DATE } from "../../constants/limits";
import { useToday } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import { getMonth } from "../../utils/dates/dates";

/** The months that can be browsed. After a flight west, the last entry can be later than today. */
export default function useMonthRange() {
  const currentMonth = getMonth(useToday());
  const lastEntryMonth = useStoredState((state) => state.months.at(-1)) ?? currentMonth;
  return {
    firstMonth: getMonth(MIN_DATE),
    lastMonth: lastEntryMonth > currentMonth ? lastEntryMonth : currentMonth
  };
}
