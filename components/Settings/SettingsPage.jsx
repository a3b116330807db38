import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import Screen from "../common/Screen";
import ScrollArea from "../common/ScrollArea";
import TopBar from "../common/TopBar";

export default function SettingsPage({ title, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen scrollsToBottomEdge>
      <TopBar title={title} />
      <ScrollArea
        persistentScrollbar={false}
        style={styles.scrollArea}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SCREEN_PADDING }]}
      >
        {children}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollArea: { borderBottomWidth: 0 },
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 }
});
