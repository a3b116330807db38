import { NO_BREAK_SPACE } from "../../constants/typography";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { toLocalTime } from "../../utils/dates/localTime";

/** Returns `formatInstant(instant)`, which gives the local `{ date, time, isToday }` for display. */
export default function useInstantFormat() {
  const { clock } = useServices();
  const today = useToday();
  const { formatShortDate, formatTime } = useDateFormat();

  return (instant) => {
    const { date, time } = toLocalTime(instant, clock.getTimeZone());
    return {
      date: formatShortDate(date),
      time: formatTime(time).replaceAll(" ", NO_BREAK_SPACE),
      isToday: date === today
    };
  };
}
