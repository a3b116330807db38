import { useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import PencilSketch from "../Sketch/PencilSketch";
import AppText from "./AppText";
import Button from "./Button";

// From this font scale on, a short screen gives the drawing's room to the text.
const LARGE_FONT_SCALE = 1.5;

/**
 * An empty or error state: the library drawing `slug`, a title, a message and what to do next. The
 * button stays visible while the rest scrolls.
 */
export default function MessageView({ slug, title, message, actionLabel, onAction, children }) {
  const { isCompact } = useSafeFrame();
  const isTextOnly = useContext(FontScaleContext) >= LARGE_FONT_SCALE && isCompact;
  return (
    <View style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isTextOnly && styles.textOnlyContent]}
      >
        {!isTextOnly && (
          <PencilSketch sketch={getLibrarySketch(toLibraryId(slug))} size={isCompact ? 104 : 150} />
        )}
        <AppText variant="handwritingTitle" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
        {children}
      </ScrollView>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  scrollView: { flexGrow: 0 },
  content: { alignItems: "center", gap: 6, paddingHorizontal: 32, paddingVertical: 16 },
  textOnlyContent: { paddingHorizontal: SCREEN_PADDING },
  action: { minWidth: 180, alignSelf: "center", margin: SCREEN_PADDING, marginTop: 6 }
});
