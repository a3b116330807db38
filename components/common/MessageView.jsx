import { ScrollView, StyleSheet } from "react-native";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import PencilSketch from "../Sketch/PencilSketch";
import AppText from "./AppText";
import Button from "./Button";

/** An empty or error state: the library drawing `slug`, a title, a message and what to do next. */
export default function MessageView({ slug, title, message, actionLabel, onAction, children }) {
  const { isCompact } = useSafeFrame();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <PencilSketch sketch={getLibrarySketch(toLibraryId(slug))} size={isCompact ? 104 : 150} />
      <AppText variant="handwritingTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 16
  },
  action: { marginTop: 16, minWidth: 180 }
});
