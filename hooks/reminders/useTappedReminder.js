import { useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { isValidDate } from "../../utils/dates/dates";

/** Holds the date of a tapped reminder until the navigator, which the lock unmounts, takes it. */
export default function useTappedReminder() {
  const { notifications } = useServices();
  const [date, setDate] = useState(null);

  useEffect(
    () => notifications.subscribeToPress((value) => isValidDate(value) && setDate(value)),
    [notifications]
  );
  return { date, clear: () => setDate(null) };
}
