import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../contexts/ThemeContext";

/**
 * The paper background inside the safe area. With `avoidsKeyboard` the content ends at the
 * keyboard. With `scrollsToBottomEdge` the screen's list pads for the home bar itself.
 */
export default function Screen({ avoidsKeyboard, scrollsToBottomEdge, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingBottom: scrollsToBottomEdge ? 0 : bottom }]}
    >
      {avoidsKeyboard ? (
        // Edge-to-edge Android does not resize the window for the keyboard either.
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 }
}));
