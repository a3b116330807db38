import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import SettingsSection from "./SettingsSection";

export default function TopicList({ title, topics }) {
  return (
    <SettingsSection title={title}>
      {topics.map((topic) => (
        <View key={topic.title} accessible style={styles.topic}>
          <AppText variant="button">{topic.title}</AppText>
          <AppText color="textSecondary">{topic.text}</AppText>
        </View>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 4, padding: 16 }
});
