import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";

const MAX_LISTED_DATE_COUNT = 6;

/** What parseBackupFile left out of a file, grouped by cause, with the dates. */
export default function OmissionList({ omissions }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatShortDate } = useDateFormat();
  if (omissions.length === 0) return null;

  const describeCause = (code, count) =>
    ({
      invalid_entry: t`${plural(count, { one: "# day has no readable date or line, and is left out.", other: "# days have no readable date or line, and are left out." })}`,
      missing_sketch: t`${plural(count, { one: "# drawing is missing or damaged. Its line is kept.", other: "# drawings are missing or damaged. Their lines are kept." })}`,
      long_text: t`${plural(count, { one: "# line is too long. Its whole text is kept as a note.", other: "# lines are too long. Their whole texts are kept as notes." })}`,
      garbled_text: t`${plural(count, { one: "# day lost some letters when the file was saved in another text encoding.", other: "# days lost some letters when the file was saved in another text encoding." })}`,
      invalid_detail: t`${plural(count, { one: "# day is kept without a damaged mood, note or part of its drawing.", other: "# days are kept without a damaged mood, note or part of their drawing." })}`,
      duplicate_date: t`${plural(count, { one: "# date is there twice. The later edit is kept.", other: "# dates are there twice. The later edits are kept." })}`,
      unused_sketch: t`${plural(count, { one: "# damaged drawing that no day uses is left out.", other: "# damaged drawings that no day uses are left out." })}`,
      invalid_settings: t`A setting is damaged, so this phone keeps its own.`
    })[code];

  function describeDates(dates) {
    const dateList = dates.slice(0, MAX_LISTED_DATE_COUNT).map(formatShortDate).join(" · ");
    const otherCount = dates.length - MAX_LISTED_DATE_COUNT;
    return otherCount > 0
      ? t`${dateList} and ${plural(otherCount, { one: "# other", other: "# others" })}`
      : dateList;
  }

  function renderGroup(code) {
    const group = omissions.filter((omission) => omission.code === code);
    const dates = group.flatMap(({ date }) => date ?? []).sort();
    return (
      <View key={code} accessible>
        <AppText variant="caption">{describeCause(code, group.length)}</AppText>
        {dates.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {describeDates(dates)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <AppText variant="label" color="primary" role="heading">
        {t`Part of the backup can't be read`}
      </AppText>
      {[...new Set(omissions.map(({ code }) => code))].map(renderGroup)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: 6,
    marginTop: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border
  }
}));
