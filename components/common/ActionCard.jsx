import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import IconButton from "./IconButton";

/** A quiet message with the one action that answers it. `onDismiss` adds a close button. */
export default function ActionCard({
  title,
  detail,
  actionLabel,
  onAction,
  onDismiss,
  style,
  testID
}) {
  const { t } = useLingui();
  return (
    <Card style={[styles.card, onDismiss && styles.dismissibleCard, style]} testID={testID}>
      <View accessible style={styles.texts}>
        <AppText variant="label" maxScale={MAX_COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxScale={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
      <Button
        label={actionLabel}
        variant="secondary"
        isCompact
        onPress={onAction}
        style={styles.action}
      />
      {onDismiss && <IconButton icon="x" label={t`No thanks`} onPress={onDismiss} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 18,
    paddingRight: 10,
    paddingVertical: 10
  },
  dismissibleCard: { paddingRight: 2 },
  action: { paddingHorizontal: 13 },
  texts: { flex: 1, paddingRight: 8 }
});
