import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { MIN_DATE } from "../../constants/limits";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getYear, shiftDate } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import DateTimeDialog from "../common/DateTimeDialog";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Shows and changes the entry's date. `date` null means today. */
function DateButton({ date, onChange }) {
  const { t } = useLingui();
  const { showOverlay } = useOverlay();
  const { formatShortDay, formatShortDate } = useDateFormat();
  const { isNarrow } = useSafeFrame();
  const today = useToday();
  const shownDate = date ?? today;

  function getLabel() {
    const day = formatShortDay(shownDate);
    if (shownDate === today) return isNarrow ? t`Today` : t`Today, ${day}`;
    if (shownDate === shiftDate(today, { days: -1 }) && !isNarrow) return t`Yesterday, ${day}`;
    return getYear(shownDate) === getYear(today) ? day : formatShortDate(shownDate);
  }

  async function chooseDate() {
    const choice = await showOverlay((close) => (
      <DateTimeDialog
        title={t`Which day?`}
        mode="date"
        value={{ date: shownDate, time: "12:00" }}
        minimum={{ date: MIN_DATE, time: "00:00" }}
        maximum={{ date: today, time: "23:59" }}
        onClose={close}
      />
    ));
    const chosenDate = choice?.date;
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

export default memo(DateButton);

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
