import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { getYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Links to the entries before and after `date`. */
export default function NeighbourLinks({ date, previousDate, nextDate, onChange }) {
  const { t } = useLingui();
  const { formatShortDay, formatShortDate } = useDateFormat();

  function renderLink(targetDate, label, icon, style) {
    if (!targetDate) return <View />;
    const formatDate = getYear(targetDate) === getYear(date) ? formatShortDay : formatShortDate;
    return (
      <Touchable
        aria-label={`${label}, ${formatDate(targetDate)}`}
        onPress={() => onChange(targetDate)}
        style={[styles.link, style]}
      >
        <Icon name={icon} size={18} />
        <AppText variant="label" color="textSecondary" isCompact>
          {formatDate(targetDate)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderLink(previousDate, t`Previous entry`, "chevron-left")}
      {renderLink(nextDate, t`Next entry`, "chevron-right", styles.nextLink)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 16
  },
  link: { flexDirection: "row", alignItems: "center", gap: 2, paddingHorizontal: 8 },
  nextLink: { flexDirection: "row-reverse" }
});
