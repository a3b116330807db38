import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useMonthRange from "../../hooks/diary/useMonthRange";
import { getYear, shiftMonth } from "../../utils/dates/dates";
import { getPeriodType } from "../../utils/dates/periods";
import YearStepper from "../Calendar/YearStepper";
import AppText from "../common/AppText";
import SegmentedControl from "../common/SegmentedControl";
import Stepper from "../common/Stepper";

/** Steps `period` by a year or by a month, whichever it is. */
export function PeriodStepper({ period, onChange }) {
  const { t } = useLingui();
  const { formatMonthAndYear } = useDateFormat();
  const { isNarrow } = useSafeFrame();
  const { firstMonth, lastMonth } = useMonthRange();
  if (getPeriodType(period) === "year") {
    return <YearStepper year={getYear(period)} onChange={(year) => onChange(String(year))} />;
  }
  return (
    <Stepper
      previousLabel={t`Previous month`}
      nextLabel={t`Next month`}
      onPrevious={period > firstMonth ? () => onChange(shiftMonth(period, -1)) : null}
      onNext={period < lastMonth ? () => onChange(shiftMonth(period, 1)) : null}
    >
      <AppText
        variant={isNarrow ? "handwritingSmall" : "handwriting"}
        role="heading"
        maxScale={1}
        isCentered
        isCompact
        adjustsFontSizeToFit
        style={isNarrow ? styles.narrowMonth : styles.month}
      >
        {formatMonthAndYear(period)}
      </AppText>
    </Stepper>
  );
}

/** Switches between the year of `period` and that year's last month with entries. */
export function PeriodTypeControl({ period, onChange }) {
  const { t } = useLingui();
  const months = useStoredState((state) => state.months);
  const selectedType = getPeriodType(period);
  const year = String(getYear(period));
  const month = months.findLast((candidate) => candidate.startsWith(year)) ?? `${year}-01`;
  const periodsByType = { year, month, [selectedType]: period };
  return (
    <SegmentedControl
      segments={[
        { value: "year", label: t`Whole year` },
        { value: "month", label: t`One month` }
      ]}
      selectedValue={selectedType}
      onChange={(type) => onChange(periodsByType[type])}
      style={styles.typeControl}
    />
  );
}

const styles = StyleSheet.create({
  month: { width: 172 },
  narrowMonth: { width: 124 },
  typeControl: { marginHorizontal: SCREEN_PADDING }
});
