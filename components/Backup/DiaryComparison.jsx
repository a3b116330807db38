import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { listPlanDates } from "../../utils/backup/planMerge";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

function DiarySummary({ icon, label, dates }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatShortDate } = useDateFormat();
  const dayCount = dates.length;

  function describeRange() {
    const [firstDate, lastDate] = [dates[0], dates.at(-1)].map(formatShortDate);
    return dayCount === 1 ? firstDate : t`${firstDate} to\n${lastDate}`;
  }

  return (
    <View accessible style={styles.summary}>
      <View style={styles.label}>
        <Icon name={icon} size={14} />
        <AppText
          variant="caption"
          color="textSecondary"
          maxScale={MAX_COMPACT_FONT_SCALE}
          style={styles.labelText}
        >
          {label}
        </AppText>
      </View>
      <AppText variant="title" isCentered maxScale={MAX_COMPACT_FONT_SCALE}>
        {t`${plural(dayCount, { 0: "No days", one: "# day", other: "# days" })}`}
      </AppText>
      {dayCount > 0 && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxScale={MAX_COMPACT_FONT_SCALE}
        >
          {describeRange()}
        </AppText>
      )}
    </View>
  );
}

/** The day count and date range of the phone and of the backup in a merge `plan`. */
export default function DiaryComparison({ plan }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { local, incoming } = listPlanDates(plan);
  return (
    <View style={styles.row} testID="diary-comparison">
      <DiarySummary icon="smartphone" label={t`On this phone`} dates={local} />
      <DiarySummary icon="cloud" label={t`In the backup`} dates={incoming} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: 8, marginVertical: 4 },
  summary: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceVariant
  },
  label: { flexDirection: "row", alignItems: "center", gap: 5 },
  labelText: { flexShrink: 1 }
}));
