import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useDateFormat } from "../../contexts/CalendarContext";
import { openEditor } from "../../hooks/common/navigation";
import { getYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Edit, between the links to the entries before and after `date`. */
export default function DayFooter({ date, previousDate, nextDate, onChange }) {
  const { t } = useLingui();
  const { formatShortDay, formatShortDate } = useDateFormat();

  function renderLink(targetDate, label, icon, style) {
    if (!targetDate) return <View style={styles.link} />;
    const formatDate = getYear(targetDate) === getYear(date) ? formatShortDay : formatShortDate;
    return (
      <Touchable
        aria-label={`${label}, ${formatDate(targetDate)}`}
        onPress={() => onChange(targetDate)}
        style={[styles.link, style]}
      >
        <Icon name={icon} size={18} />
        <AppText
          variant="label"
          color="textSecondary"
          maxScale={MAX_COMPACT_FONT_SCALE}
          style={styles.linkText}
        >
          {formatDate(targetDate)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderLink(previousDate, t`Previous entry`, "chevron-left")}
      <Button
        label={t`Edit`}
        variant="secondary"
        isCompact
        onPress={() => openEditor({ edit: date })}
        style={styles.editButton}
      />
      {renderLink(nextDate, t`Next entry`, "chevron-right", styles.nextLink)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, padding: 12 },
  editButton: { minWidth: "32%" },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 2
  },
  linkText: { flexShrink: 1 },
  nextLink: { flexDirection: "row-reverse" }
});
