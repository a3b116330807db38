import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import useRecoveryActions from "../../hooks/recovery/useRecoveryActions";
import AppText from "../common/AppText";
import BottomActions from "../common/BottomActions";
import Card from "../common/Card";
import MessageView from "../common/MessageView";
import Screen from "../common/Screen";
import PencilSketch from "../Sketch/PencilSketch";

const SKETCH_SIZE = 52;

/** Offers the recovery copy in place of a diary that is unexpectedly empty. */
export default function RecoveryScreen({ offer: { dayCount, savedOn, latestDays }, onDismiss }) {
  const { t } = useLingui();
  const { recoverDays } = useRecoveryActions();
  const date = useDateFormat().formatLongDate(savedOn);

  return (
    <Screen>
      <MessageView
        slug="umbrella"
        title={t`Your days were kept safe`}
        message={t`This phone lost your diary, but Pencilday had made a recovery copy.`}
      >
        <Card style={styles.card}>
          <View aria-hidden style={styles.sketches}>
            {latestDays.map(({ entry, sketch }) => (
              <PencilSketch key={entry.date} sketch={sketch} date={entry.date} size={SKETCH_SIZE} />
            ))}
          </View>
          <AppText variant="label" isCentered>
            {t`${plural(dayCount, { one: "# day", other: "# days" })}`}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t`Copied on ${date}`}
          </AppText>
        </Card>
      </MessageView>
      <BottomActions
        buttons={[
          { label: t`Not now`, variant: "plain", onPress: onDismiss },
          { label: t`Recover my diary`, onPress: recoverDays }
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch", gap: 2, marginTop: 16, padding: 16 },
  sketches: { flexDirection: "row", justifyContent: "center", gap: 4, marginBottom: 8 }
});
