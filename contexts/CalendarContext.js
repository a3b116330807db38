import { createContext, useContext } from "react";

export const CalendarContext = createContext(null);

export function useToday() {
  return useContext(CalendarContext).today;
}

export function useDateFormat() {
  return useContext(CalendarContext).dateFormat;
}
