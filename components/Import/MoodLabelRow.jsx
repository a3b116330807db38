import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import MoodPicker from "../Editor/MoodPicker";

export default function MoodLabelRow({ answer: { label, count, mood }, onChange }) {
  const { t } = useLingui();
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View accessible style={styles.texts}>
        <EntryLine text={label} numberOfLines={2} style={styles.label} />
        <AppText variant="caption" color="textSecondary">
          {t`${plural(count, { one: "# entry", other: "# entries" })}`}
        </AppText>
      </View>
      <MoodPicker mood={mood} onChange={onChange} style={styles.faces} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 16, paddingVertical: 10 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12
  },
  label: { flexShrink: 1 },
  faces: { justifyContent: "space-between" }
});
