import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useMonthRange from "../../hooks/diary/useMonthRange";
import { getMonth, getYear, listMonthsOfYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import Dialog from "../common/Dialog";
import Touchable from "../common/Touchable";
import YearStepper from "./YearStepper";

/** Calls `onClose` with the chosen month, or with null. A dot marks a month that has entries. */
export default function MonthChooser({ month: selectedMonth, onClose }) {
  const { t } = useLingui();
  const styles = useStyles();
  const today = useToday();
  const { formatShortMonthName, formatMonthAndYear } = useDateFormat();
  const { lastMonth } = useMonthRange();
  const entryMonths = useStoredState((state) => state.months);
  const [year, setYear] = useState(getYear(selectedMonth));
  const dismiss = () => onClose(null);

  function renderMonth(month) {
    const isSelected = month === selectedMonth;
    const isDisabled = month > lastMonth;
    const monthName = formatMonthAndYear(month);
    const hasEntries = entryMonths.includes(month);
    return (
      <Touchable
        key={month}
        aria-label={hasEntries ? t`${monthName}, has entries` : monthName}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onClose(month)}
        style={[styles.month, isSelected && styles.selectedMonth]}
      >
        <AppText
          variant="button"
          color={isDisabled ? "textDisabled" : isSelected ? "primary" : "text"}
          isCompact
        >
          {formatShortMonthName(month)}
        </AppText>
        {hasEntries && <View style={styles.dot} />}
      </Touchable>
    );
  }

  return (
    <Dialog
      title={t`Go to a month`}
      actions={[
        { label: t`Back to today`, variant: "secondary", onPress: () => onClose(getMonth(today)) },
        { label: t`Cancel`, variant: "plain", onPress: dismiss }
      ]}
      onDismiss={dismiss}
    >
      <YearStepper year={year} onChange={setYear} />
      <View style={styles.grid}>{listMonthsOfYear(year).map(renderMonth)}</View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  month: {
    width: "25%",
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.small
  },
  selectedMonth: { backgroundColor: colors.primaryContainer },
  dot: {
    position: "absolute",
    bottom: 8,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.highlight
  }
}));
