import { useMemo, useState } from "react";

/** Returns the dates of `daysByDate` that got another sketch since it was loaded. */
export default function useChangedDates(daysByDate) {
  const [initialDaysByDate, setInitialDaysByDate] = useState(daysByDate);
  if (Boolean(initialDaysByDate) !== Boolean(daysByDate)) setInitialDaysByDate(daysByDate);

  return useMemo(() => {
    const entries = [...(daysByDate?.values() ?? [])].map(({ entry }) => entry);
    const isChanged = ({ date, sketchId }) =>
      initialDaysByDate?.get(date)?.entry.sketchId !== sketchId;
    return new Set(entries.filter(isChanged).map(({ date }) => date));
  }, [daysByDate, initialDaysByDate]);
}
