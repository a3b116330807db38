import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Credits from "../../components/Settings/Credits";
import PrivacyPolicyLink from "../../components/Settings/PrivacyPolicyLink";
import PrivacyTopics from "../../components/Settings/PrivacyTopics";
import SettingsPage from "../../components/Settings/SettingsPage";
import AppMark from "../../components/Sketch/AppMark";
import { useServices } from "../../contexts/ServicesContext";

export default function AboutScreen() {
  const { t } = useLingui();
  const { version } = useServices().appInfo;
  return (
    <SettingsPage title={t`About`}>
      <View style={styles.identity}>
        <AppMark size={112} />
        <AppText variant="handwritingLarge" color="textSecondary" isCompact>
          Pencilday
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t`Version ${version}`}
        </AppText>
      </View>
      <PrivacyTopics />
      <PrivacyPolicyLink />
      <Credits />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center" }
});
