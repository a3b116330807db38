import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDayQuery } from "../../hooks/diary/diaryQueries";
import { shiftDate } from "../../utils/dates/dates";
import { getCurrentLocalTime } from "../../utils/dates/localTime";
import Button from "../common/Button";

const NIGHT_END_TIME = "05:00";

/** After midnight, the day that someone means to record is usually the one that just ended. */
function YesterdayShortcut({ onChange }) {
  const { t } = useLingui();
  const { clock } = useServices();
  const yesterday = shiftDate(useToday(), { days: -1 });
  const { data: day } = useDayQuery(yesterday);
  if (day !== null || getCurrentLocalTime(clock).time >= NIGHT_END_TIME) return null;

  return (
    <Button
      label={t`Write about yesterday`}
      icon="moon"
      variant="secondary"
      isCompact
      onPress={() => onChange(yesterday)}
      style={styles.button}
    />
  );
}

export default memo(YesterdayShortcut);

const styles = StyleSheet.create({
  button: { alignSelf: "center", marginBottom: 6 }
});
