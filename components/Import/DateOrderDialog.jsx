import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Dialog from "../common/Dialog";
import EntryLine from "../common/EntryLine";

/** Asks what one ambiguous date of the file means. Calls `onClose` with a date order, or null. */
export default function DateOrderDialog({ question: { dateText, text, choices }, onClose }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatShortDate } = useDateFormat();
  const dismiss = () => onClose(null);
  const actions = choices.map(({ dateOrder, date }) => ({
    label: formatShortDate(date),
    variant: "secondary",
    onPress: () => onClose(dateOrder)
  }));

  return (
    <Dialog
      title={t`Which day is this?`}
      actions={[...actions, { label: t`Cancel`, variant: "plain", onPress: dismiss }]}
      onDismiss={dismiss}
    >
      <View accessible style={styles.example}>
        <AppText variant="title" isCentered isCompact>
          {dateText}
        </AppText>
        {text !== "" && (
          <EntryLine
            text={text}
            variant="handwritingSmall"
            isCentered
            numberOfLines={2}
            maxScale={MAX_COMPACT_FONT_SCALE}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered maxScale={MAX_COMPACT_FONT_SCALE}>
        {t`The file's other dates will be read the same way.`}
      </AppText>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  example: {
    gap: 2,
    padding: 14,
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceVariant
  }
}));
