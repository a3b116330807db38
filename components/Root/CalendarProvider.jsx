import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useMemo, useState } from "react";
import { CalendarContext } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import useAppStateChange from "../../hooks/common/useAppStateChange";
import { createDateFormat } from "../../utils/dates/dateFormat";
import { toDateString } from "../../utils/dates/dates";

// Also catches a change of the clock or the time zone while the app is open.
const MAX_CHECK_INTERVAL_MS = 60 * 1000;

/** Provides today's date and the region's formats, and keeps both current. */
export default function CalendarProvider({ children }) {
  const { clock, locale } = useServices();
  const [today, setToday] = useState(() => toDateString(clock.now()));
  const [preferences, setPreferences] = useState(() => locale.getPreferences());

  useEffect(() => {
    let timer;
    function scheduleCheck() {
      const now = clock.now();
      const delayMs = Math.min(startOfDay(addDays(now, 1)) - now, MAX_CHECK_INTERVAL_MS);
      timer = setTimeout(() => {
        setToday(toDateString(clock.now()));
        scheduleCheck();
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  }, [clock]);

  useAppStateChange((appState) => {
    if (appState !== "active") return;
    setToday(toDateString(clock.now()));
    setPreferences(locale.getPreferences());
  });

  const { languageTag, firstWeekday, uses24HourClock } = preferences;
  const dateFormat = useMemo(
    () => createDateFormat({ languageTag, firstWeekday, uses24HourClock }),
    [languageTag, firstWeekday, uses24HourClock]
  );
  const value = useMemo(() => ({ today, dateFormat }), [today, dateFormat]);
  return <CalendarContext value={value}>{children}</CalendarContext>;
}
