import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import AppText from "../common/AppText";

/** Stands directly above the add button. */
export default function FirstDayPrompt() {
  const { t } = useLingui();
  const { isCompact } = useSafeFrame();
  return (
    <View accessible>
      <AppText variant={isCompact ? "handwriting" : "handwritingTitle"} isCentered isCompact>
        {t`Add your first day`}
      </AppText>
      {!isCompact && (
        <AppText color="textSecondary" isCentered isCompact style={styles.tagline}>
          {t`One line, one drawing.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tagline: { marginBottom: 12 }
});
