import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Stepper from "../common/Stepper";
import Touchable from "../common/Touchable";
import MonthChooser from "./MonthChooser";

export default function MonthTitle({ month, previousMonth, nextMonth, onChange }) {
  const { t } = useLingui();
  const { showOverlay } = useOverlay();
  const { formatMonthAndYear } = useDateFormat();

  async function chooseMonth() {
    const chosenMonth = await showOverlay((close) => (
      <MonthChooser month={month} onClose={close} />
    ));
    if (chosenMonth) onChange(chosenMonth);
  }

  return (
    <Stepper
      previousLabel={t`Previous month`}
      nextLabel={t`Next month`}
      onPrevious={previousMonth && (() => onChange(previousMonth))}
      onNext={nextMonth && (() => onChange(nextMonth))}
    >
      <Touchable accessibilityHint={t`Choose a month`} onPress={chooseMonth} style={styles.title}>
        {/* "Septiembre de 2026" is too wide for 320 pt even at the default text size. */}
        <AppText
          variant="title"
          color="textSecondary"
          isCompact
          adjustsFontSizeToFit
          style={styles.text}
        >
          {formatMonthAndYear(month)}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  title: {
    // A minimum width keeps the arrows under the thumb from month to month.
    minWidth: 204,
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4
  },
  text: { flexShrink: 1 }
});
