import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import useIsTextOnly from "../../hooks/common/useIsTextOnly";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import PencilSketch from "../Sketch/PencilSketch";
import AppText from "./AppText";
import Button from "./Button";
import ScrollArea from "./ScrollArea";

/**
 * An empty or error state: the optional library drawing `slug`, a title, a message and what to do
 * next. The button stays visible while the rest scrolls.
 */
export default function MessageView({ slug, title, message, actionLabel, onAction, children }) {
  const { isCompact } = useSafeFrame();
  const isTextOnly = useIsTextOnly();
  return (
    <View style={styles.frame}>
      <ScrollArea
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isTextOnly && styles.textOnlyContent]}
      >
        {slug && !isTextOnly && (
          <PencilSketch sketch={getLibrarySketch(toLibraryId(slug))} size={isCompact ? 104 : 150} />
        )}
        <View style={[styles.texts, !isTextOnly && styles.insetTexts]}>
          <AppText variant="handwritingTitle" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
        {children}
      </ScrollArea>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  scrollView: { flexGrow: 0 },
  content: { alignItems: "center", gap: 6, padding: SCREEN_PADDING },
  textOnlyContent: { paddingVertical: 8 },
  texts: { alignSelf: "stretch", gap: 6 },
  insetTexts: { paddingHorizontal: 16 },
  action: { minWidth: 180, alignSelf: "center", margin: SCREEN_PADDING, marginTop: 8 }
});
