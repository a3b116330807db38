import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { useToday } from "../../contexts/CalendarContext";
import { useStoredState } from "../../contexts/StorageContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { openEditor, openPicture } from "../../hooks/common/navigation";
import { getMonth } from "../../utils/dates/dates";
import Button from "../common/Button";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

export default function MonthActions({ month, onChange }) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const currentMonth = getMonth(useToday());
  const hasEntries = useStoredState((state) => state.months.includes(month));

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        {month !== currentMonth && (
          <Button
            label={t`Today`}
            variant="secondary"
            isCompact
            onPress={() => onChange(currentMonth)}
          />
        )}
      </View>
      <Touchable aria-label={t`Add today`} onPress={() => openEditor()} style={styles.addButton}>
        <Icon name="plus" size={28} color={colors.onPrimary} />
      </Touchable>
      <View style={styles.end}>
        {hasEntries && (
          <IconButton icon="share" label={t`Share this month`} onPress={() => openPicture(month)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: 78,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SCREEN_PADDING
  },
  start: { flex: 1, alignItems: "flex-start" },
  end: { flex: 1, alignItems: "flex-end" },
  addButton: {
    width: 62,
    height: 62,
    borderRadius: 31,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    boxShadow: `0 4px 10px ${colors.shadow}`
  }
}));
