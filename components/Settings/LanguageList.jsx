import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { LANGUAGE_NAMES, LANGUAGES } from "../../constants/languages";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import { useColors } from "../../contexts/ThemeContext";
import useSettingAction from "../../hooks/settings/useSettingAction";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import SettingsSection from "./SettingsSection";

export default function LanguageList() {
  const { t } = useLingui();
  const colors = useColors();
  const diary = useDiaryStore();
  const runAction = useSettingAction();
  const chosenLanguage = useStoredState((state) => state.settings.language);

  function renderOption(language, label) {
    const isChosen = language === chosenLanguage;
    return (
      <Touchable
        key={language}
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        accessibilityLanguage={language}
        onPress={() => runAction(() => diary.updateSettings({ language }))}
        style={styles.option}
      >
        <AppText
          variant={isChosen ? "button" : "body"}
          color={isChosen ? "primary" : "text"}
          style={styles.label}
        >
          {label}
        </AppText>
        {isChosen && <Icon name="check" size={20} color={colors.primary} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" style={styles.list}>
      <SettingsSection>{renderOption(null, t`Same as the phone`)}</SettingsSection>
      <SettingsSection>
        {LANGUAGES.map((language) => renderOption(language, LANGUAGE_NAMES[language]))}
      </SettingsSection>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 9
  },
  label: { flex: 1 }
});
