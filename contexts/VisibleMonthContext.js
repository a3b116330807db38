import { createContext, useContext, useMemo, useState } from "react";
import { getMonth } from "../utils/dates/dates";
import { useToday } from "./CalendarContext";

const VisibleMonthContext = createContext(null);

/** The month on the Month screen. The Year screen and the editor also choose it. */
export function VisibleMonthProvider({ children }) {
  const currentMonth = getMonth(useToday());
  // null follows today into the next month.
  const [chosenMonth, setChosenMonth] = useState(null);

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
