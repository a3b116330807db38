import { useLingui } from "@lingui/react/macro";
import { endOfDay } from "date-fns/endOfDay";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { MIN_DATE } from "../../constants/limits";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getYear, shiftDate, toDateString, toInstant } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import DateTimeDialog from "../common/DateTimeDialog";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Shows and changes the entry's date. `date` null means today. */
export default function DateButton({ date, onChange }) {
  const { t } = useLingui();
  const { showOverlay } = useOverlay();
  const { formatShortDay, formatShortDate } = useDateFormat();
  const { isNarrow } = useSafeFrame();
  const today = useToday();
  const shownDate = date ?? today;

  function getLabel() {
    const day = formatShortDay(shownDate);
    if (shownDate === today) return t`Today, ${day}`;
    if (shownDate === shiftDate(today, { days: -1 }) && !isNarrow) return t`Yesterday, ${day}`;
    return getYear(shownDate) === getYear(today) ? day : formatShortDate(shownDate);
  }

  async function chooseDate() {
    const instant = await showOverlay((close) => (
      <DateTimeDialog
        title={t`Which day?`}
        mode="date"
        value={toInstant(shownDate)}
        minimumDate={toInstant(MIN_DATE)}
        maximumDate={endOfDay(toInstant(today))}
        onClose={close}
      />
    ));
    const chosenDate = instant && toDateString(instant);
    if (chosenDate && chosenDate !== shownDate && chosenDate <= today) onChange(chosenDate);
  }

  return (
    <Touchable accessibilityHint={t`Change the date`} onPress={chooseDate} style={styles.button}>
      <AppText
        variant="button"
        isCompact
        maxScale={isNarrow ? 1.1 : undefined}
        style={styles.label}
      >
        {getLabel()}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6
  },
  label: { flexShrink: 1 }
});
