import { useEffect, useMemo, useState } from "react";
import { CalendarContext } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import useAppStateChange from "../../hooks/common/useAppStateChange";
import { createDateFormat } from "../../utils/dates/dateFormat";
import { getToday } from "../../utils/dates/localTime";

// Checking at each full minute catches midnight and a change of the clock or the time zone.
const CHECK_INTERVAL_MS = 60 * 1000;

/** Provides today's date and the region's formats, and keeps both current. */
export default function CalendarProvider({ children }) {
  const { clock, locale } = useServices();
  const [today, setToday] = useState(() => getToday(clock));
  const [preferences, setPreferences] = useState(() => locale.getPreferences());

  useEffect(() => {
    let timer;
    function scheduleCheck() {
      const delayMs = CHECK_INTERVAL_MS - (clock.now().getTime() % CHECK_INTERVAL_MS);
      timer = setTimeout(() => {
        setToday(getToday(clock));
        scheduleCheck();
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  }, [clock]);

  useAppStateChange((appState) => {
    if (appState !== "active") return;
    setToday(getToday(clock));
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
