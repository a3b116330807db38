import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { getMonth } from "../utils/dates/dates";
import { useToday } from "./CalendarContext";
import { useDiaryStore } from "./StorageContext";

const VisibleMonthContext = createContext(null);

/** The month on the Month screen. The Year screen and the editor also choose it. */
export function VisibleMonthProvider({ children }) {
  const diary = useDiaryStore();
  const currentMonth = getMonth(useToday());
  // null follows today into the next month.
  const [chosenMonth, setChosenMonth] = useState(null);

  useEffect(
    () =>
      diary.subscribeToEntries(({ isDiaryReplaced }) => {
        if (isDiaryReplaced) setChosenMonth(null);
      }),
    [diary]
  );

  const value = useMemo(
    () => ({
      month: chosenMonth ?? currentMonth,
      showMonth: (month) => setChosenMonth(month === currentMonth ? null : month)
    }),
    [chosenMonth, currentMonth]
  );
  return <VisibleMonthContext value={value}>{children}</VisibleMonthContext>;
}

export function useVisibleMonth() {
  return useContext(VisibleMonthContext);
}
