import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { ScrollView, StyleSheet, View } from "react-native";
import { APP_NAMES } from "../../constants/importFormats";
import { SCREEN_PADDING } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { countSkippedItems } from "../../utils/import/omissions";
import AppText from "../common/AppText";
import OverlayScreen from "../common/OverlayScreen";
import OmissionSummary from "./OmissionSummary";
import PreviewMonth from "./PreviewMonth";

/** What the result of prepareImport would add under its merge `plan`. `onClose(true)` confirms. */
export default function ImportPreview({
  prepared: { format, dates, omissions },
  plan,
  preview,
  onClose
}) {
  const { t } = useLingui();
  const { formatShortDate } = useDateFormat();
  const appName = APP_NAMES[format];
  const [firstDate, lastDate] = [dates[0], dates.at(-1)].map(formatShortDate);
  const dayCount = dates.length;
  const newCount = plan.incomingOnlyDays.length;
  const conflictCount = plan.differences.length;
  const skippedCount = countSkippedItems(omissions);
  const storedCount = dayCount - newCount - conflictCount;

  function describeEffect() {
    if (conflictCount > 0) {
      return t`${plural(conflictCount, { one: "# date is already filled. Next, you choose what to keep.", other: "# dates are already filled. Next, you choose what to keep." })}`;
    }
    return storedCount > 0
      ? t`${plural(storedCount, { one: "# day is in your diary already.", other: "# days are in your diary already." })}`
      : null;
  }

  const label =
    conflictCount > 0
      ? t`Continue`
      : t`${plural(newCount, { one: "Import # day", other: "Import # days" })}`;

  return (
    <OverlayScreen
      title={appName ? t`From ${appName}` : t`From a spreadsheet`}
      caption={describeEffect()}
      action={{ label, onPress: () => onClose(true) }}
      onDismiss={() => onClose(false)}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View accessible style={styles.section}>
          <AppText variant="handwritingLarge" isCentered>
            {t`${plural(dayCount, { one: "# day", other: "# days" })}`}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {dayCount > 1 ? t`${firstDate} to ${lastDate}` : firstDate}
          </AppText>
          {skippedCount > 0 && (
            <AppText variant="caption" color="primary" isCentered>
              {t`${plural(skippedCount, { one: "# item is left out: see below", other: "# items are left out: see below" })}`}
            </AppText>
          )}
        </View>
        <PreviewMonth {...preview} />
        <View style={styles.section}>
          <OmissionSummary omissions={omissions} />
        </View>
      </ScrollView>
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingBottom: SCREEN_PADDING },
  section: { paddingHorizontal: SCREEN_PADDING }
});
