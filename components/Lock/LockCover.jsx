import { StyleSheet, View } from "react-native";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import useIsTextOnly from "../../hooks/common/useIsTextOnly";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import AppText from "../common/AppText";
import Screen from "../common/Screen";
import ScrollArea from "../common/ScrollArea";
import AppMark from "../Sketch/AppMark";

/** The mark on a full page of paper, which hides the diary. */
export default function LockCover({ message, detail, children }) {
  const { isCompact } = useSafeFrame();
  const isTextOnly = useIsTextOnly();
  useAnnouncement([message, detail].filter(Boolean).join(". "));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <ScrollArea contentContainerStyle={styles.content}>
          {!isTextOnly && <AppMark size={isCompact ? 140 : 190} />}
          <AppText variant="handwritingLarge" color="textSecondary" role="heading">
            Pencilday
          </AppText>
          <View accessible style={styles.messages}>
            {message && <AppText isCentered>{message}</AppText>}
            {detail && (
              <AppText variant="caption" color="textSecondary" isCentered>
                {detail}
              </AppText>
            )}
          </View>
        </ScrollArea>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  messages: { minHeight: 72, gap: 6, marginTop: 4 }
});
