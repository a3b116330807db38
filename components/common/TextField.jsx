import { useLingui } from "@lingui/react/macro";
import { TextInput, View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from "../../constants/typography";
import { useScaledTextStyle } from "../../contexts/FontScaleContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import useSelectionColorProps from "../../hooks/common/useSelectionColorProps";
import Icon from "./Icon";
import IconButton from "./IconButton";

/** A single-line field. `isSearch` adds the magnifier and a clear button. */
export default function TextField({ label, isSearch, value, onChangeText, style, ...props }) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const selectionColorProps = useSelectionColorProps();
  const textStyle = useScaledTextStyle(TEXT_STYLES.field, MAX_COMPACT_FONT_SCALE);

  return (
    <View style={[styles.field, style]}>
      {isSearch && <Icon name="search" size={18} />}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        {...selectionColorProps}
        autoCapitalize="none"
        autoCorrect={!isSearch}
        enterKeyHint={isSearch ? "search" : "done"}
        allowFontScaling={false}
        value={value}
        onChangeText={onChangeText}
        style={[textStyle, styles.input]}
        {...props}
      />
      {isSearch && value !== "" && (
        <IconButton icon="x-circle" label={t`Clear search`} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: 46,
    paddingVertical: 0,
    paddingRight: 8,
    color: colors.text
  }
}));
