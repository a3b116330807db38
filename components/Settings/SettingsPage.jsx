import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";

export default function SettingsPage({ title, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen avoidsKeyboard scrollsToBottomEdge>
      <TopBar title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SCREEN_PADDING }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 }
});
