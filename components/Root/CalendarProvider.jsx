import { useEffect, useMemo, useState } from "react";
import { CalendarContext } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import useAppStateChange from "../../hooks/common/useAppStateChange";
import useLanguage from "../../hooks/language/useLanguage";
import usePhonePreferences from "../../hooks/language/usePhonePreferences";
import { createDateFormat } from "../../utils/dates/dateFormat";
import { getToday } from "../../utils/dates/localTime";
import { toLanguageTag } from "../../utils/language/languageTag";

// Checking at each full minute catches midnight and a change of the clock or the time zone.
const CHECK_INTERVAL_MS = 60 * 1000;

/** Provides today's date and the region's formats, and keeps both current. */
export default function CalendarProvider({ children }) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getToday(clock));
  const { region, firstWeekday, uses24HourClock } = usePhonePreferences();
  const languageTag = toLanguageTag(useLanguage(), region);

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
    if (appState === "active") setToday(getToday(clock));
  });

  const dateFormat = useMemo(
    () => createDateFormat({ languageTag, firstWeekday, uses24HourClock }),
    [languageTag, firstWeekday, uses24HourClock]
  );
  const value = useMemo(() => ({ today, dateFormat }), [today, dateFormat]);
  return <CalendarContext value={value}>{children}</CalendarContext>;
}
