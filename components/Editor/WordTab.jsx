import { useLingui } from "@lingui/react/macro";
import { Keyboard, StyleSheet, View } from "react-native";
import { RADII, SCREEN_PADDING } from "../../constants/layout";
import { MAX_WORD_LENGTH } from "../../constants/limits";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import useIsOnline from "../../hooks/common/useIsOnline";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import BottomActions from "../common/BottomActions";
import Button from "../common/Button";
import Notice from "../common/Notice";
import ScrollArea from "../common/ScrollArea";
import LimitedTextField from "./LimitedTextField";
import WordPreview from "./WordPreview";

export default function WordTab({ picker, onFieldFocus, onConfirm }) {
  const { t } = useLingui();
  const { height, isCompact } = useSafeFrame();
  const isOnline = useIsOnline();
  const { input, word, preview, isRepeat, errorCode, isLoading, changeInput, requestNextVariant } =
    picker.wordSketch;
  const canRequest = isOnline && word !== "" && !isLoading;
  // A library match is already shown, and needs no request.
  const canSubmit = canRequest && preview?.source !== "library";
  const isInUse = picker.unusedSketch === null;
  const errorMessages = {
    rejected: t`Can't sketch that word`,
    not_found: t`Can't sketch that word`,
    unavailable: t`Try again later`
  };
  const message = isOnline ? errorMessages[errorCode] : t`Needs a connection; try Library or Draw`;
  useAnnouncement(message ?? (preview && !isLoading ? t`Sketch of ${word} ready` : null));

  function sketchWord() {
    Keyboard.dismiss();
    if (canSubmit) requestNextVariant();
  }

  function selectPreview() {
    picker.selectSketch(preview);
    onConfirm();
  }

  return (
    <>
      <ScrollArea
        contentContainerStyle={[styles.content, !preview && styles.contentWithoutActions]}
      >
        <View style={styles.form}>
          <LimitedTextField
            label={t`Type any word`}
            enterKeyHint="go"
            value={input}
            maxLength={MAX_WORD_LENGTH}
            onChangeText={changeInput}
            onFocus={onFieldFocus}
            onSubmitEditing={sketchWord}
            style={styles.field}
          />
          <Button
            label={t`Sketch it`}
            variant={preview ? "secondary" : "primary"}
            isCompact
            disabled={!canSubmit}
            onPress={sketchWord}
            style={styles.submit}
          />
        </View>
        {message && (
          <Notice
            icon={isOnline ? "alert-circle" : "wifi-off"}
            variant="label"
            message={message}
            maxScale={1.5}
          />
        )}
        <WordPreview
          word={word}
          sketch={preview}
          isRepeat={isRepeat}
          isLoading={isLoading}
          hasError={Boolean(message)}
          sketchSize={Math.floor(height * (isCompact ? 0.24 : 0.32))}
          onDrawOn={() => picker.drawOnSketch(preview)}
        />
      </ScrollArea>
      {preview && (
        <BottomActions
          buttons={[
            {
              label: t`Try again`,
              variant: "secondary",
              disabled: !canRequest,
              onPress: requestNextVariant
            },
            {
              label: isInUse ? t`In use` : t`Use`,
              icon: isInUse ? "check" : null,
              variant: isInUse ? "secondary" : "primary",
              disabled: isLoading,
              onPress: selectPreview
            }
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  contentWithoutActions: { paddingBottom: 12 },
  form: { flexDirection: "row", gap: 8 },
  field: { flex: 1 },
  submit: { borderRadius: RADII.small }
});
