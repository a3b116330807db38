import { useLingui } from "@lingui/react/macro";
import { useToday } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import { openBook } from "../../hooks/common/navigation";
import { getYear } from "../../utils/dates/dates";
import SettingsRow from "../Settings/SettingsRow";

export default function BookRow() {
  const { t } = useLingui();
  const today = useToday();
  const lastEntryMonth = useStoredState((state) => state.months.at(-1));
  return (
    <SettingsRow
      icon="book-open"
      label={t`Make a book`}
      detail={t`A year or a month as a PDF to print`}
      onPress={() => openBook(getYear(lastEntryMonth ?? today))}
    />
  );
}
