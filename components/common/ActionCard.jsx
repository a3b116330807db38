import { useLingui } from "@lingui/react/macro";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import IconButton from "./IconButton";

// With less room beside the button, words would break, so the button wraps below the text.
const MIN_TEXT_WIDTH = 112;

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
  const fontScale = Math.min(useContext(FontScaleContext), MAX_COMPACT_FONT_SCALE);
  return (
    <Card style={[styles.card, onDismiss && styles.dismissibleCard, style]} testID={testID}>
      <View style={styles.content}>
        <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label" maxScale={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="caption" color="textSecondary" maxScale={MAX_COMPACT_FONT_SCALE}>
              {detail}
            </AppText>
          )}
        </View>
        <Button
          label={actionLabel}
          labelVariant="label"
          variant="secondary"
          isCompact
          onPress={onAction}
          style={styles.action}
        />
      </View>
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
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 6
  },
  texts: { flexGrow: 1 },
  action: { paddingHorizontal: 14 }
});
