import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import SettingsPage from "../../components/Settings/SettingsPage";
import SettingsSection from "../../components/Settings/SettingsSection";
import AppMark from "../../components/Sketch/AppMark";
import { CREDITS, PRIVACY_TOPICS } from "../../constants/about";
import { useServices } from "../../contexts/ServicesContext";

function renderTopic({ title, text }) {
  return (
    <View key={title} accessible style={styles.topic}>
      <AppText variant="button">{title}</AppText>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

export default function AboutScreen() {
  const { appInfo } = useServices();
  return (
    <SettingsPage title="About">
      <View style={styles.identity}>
        <AppMark size={112} />
        <AppText variant="handwritingLarge" color="textSecondary" isCompact>
          Pencilday
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Version {appInfo.version}
        </AppText>
      </View>
      <SettingsSection title="Privacy">{PRIVACY_TOPICS.map(renderTopic)}</SettingsSection>
      <SettingsSection title="Credits and licences">{CREDITS.map(renderTopic)}</SettingsSection>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center" },
  topic: { gap: 4, padding: 16 }
});
