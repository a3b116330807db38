import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { RADII, SCREEN_PADDING } from "../../constants/layout";
import { MAX_LABEL_LENGTH } from "../../constants/limits";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import AppText from "../common/AppText";
import Button from "../common/Button";
import LimitedTextField from "./LimitedTextField";

/** Replaces the toolbar after Done. Above the keyboard there is room only for the field. */
export default function FinishedDrawingForm({ name, onChangeName, onFieldFocus, onKeepDrawing }) {
  const { t } = useLingui();
  const isKeyboardVisible = useKeyboardVisible();
  return (
    <View style={styles.form}>
      <LimitedTextField
        label={t`Name it, if you like`}
        autoCapitalize="sentences"
        value={name}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={onChangeName}
        onFocus={onFieldFocus}
      />
      {!isKeyboardVisible && (
        <>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxScale={MAX_COMPACT_FONT_SCALE}
          >
            {t`Write its name in a line to use it again.`}
          </AppText>
          <Button
            label={t`Keep drawing`}
            icon="edit-2"
            variant="secondary"
            isCompact
            onPress={onKeepDrawing}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6, paddingVertical: 4, paddingHorizontal: SCREEN_PADDING },
  button: { marginTop: 2, borderRadius: RADII.small }
});
