import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import useMonthRange from "../../hooks/diary/useMonthRange";
import { getYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import Stepper from "../common/Stepper";

export default function YearStepper({ year, onChange }) {
  const { t } = useLingui();
  const { firstMonth, lastMonth } = useMonthRange();
  return (
    <Stepper
      previousLabel={t`Previous year`}
      nextLabel={t`Next year`}
      onPrevious={year > getYear(firstMonth) ? () => onChange(year - 1) : null}
      onNext={year < getYear(lastMonth) ? () => onChange(year + 1) : null}
    >
      <AppText variant="handwritingTitle" role="heading" isCentered isCompact style={styles.year}>
        {year}
      </AppText>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  year: { minWidth: 84 }
});
