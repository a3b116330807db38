import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { useZoom } from "../../contexts/ZoomContext";
import AppText from "../common/AppText";
import MoodCounts from "./MoodCounts";

export const YEAR_SUMMARY_HEIGHT = 32;

/** The line below a year: its number of days, or in the "feelings" `mode` that of each mood. */
export default function YearSummary({ daysByDate, mode, width }) {
  const { t } = useLingui();
  const zoom = useZoom();
  const dayCount = daysByDate.size;
  return (
    <View style={[styles.summary, { height: YEAR_SUMMARY_HEIGHT * zoom }]}>
      {mode === "feelings" ? (
        <MoodCounts days={[...daysByDate.values()]} width={width} />
      ) : (
        <AppText variant="handwritingSmall" color="textSecondary" isCentered isCompact>
          {dayCount > 0
            ? t`${plural(dayCount, { one: "# day drawn", other: "# days drawn" })}`
            : t`A blank page, ready for you`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "center" }
});
