import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import SettingsSection from "./SettingsSection";

/** `topics` is a list of `{ title, text }`. `isSmallPrint` is for legal text. */
export default function TopicList({ title, topics, isSmallPrint }) {
  return (
    <SettingsSection title={title}>
      {topics.map((topic) => (
        <View key={topic.title} accessible style={styles.topic}>
          <AppText variant={isSmallPrint ? "label" : "button"}>{topic.title}</AppText>
          <AppText variant={isSmallPrint ? "caption" : "body"} color="textSecondary">
            {topic.text}
          </AppText>
        </View>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 4, padding: 16 }
});
