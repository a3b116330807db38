import { StyleSheet } from "react-native";
import { openEditor } from "../../utils/navigation";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export default function FirstDayPrompt() {
  return (
    <Touchable onPress={() => openEditor()} style={styles.prompt}>
      <AppText variant="handwritingTitle" isCentered isCompact>
        Add your first day
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered isCompact>
        One line, one drawing.
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: 8 }
});
