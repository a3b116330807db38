import { useLingui } from "@lingui/react/macro";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { RADII, SCREEN_PADDING } from "../../constants/layout";
import { MAX_WORD_LENGTH } from "../../constants/limits";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import useIsOnline from "../../hooks/common/useIsOnline";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useWordSketch from "../../hooks/editor/useWordSketch";
import { limitInput, normalizeWord } from "../../utils/text/entryText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Notice from "../common/Notice";
import TextField from "../common/TextField";
import WordPreview from "./WordPreview";

export default function WordTab({ input, selectedSketch, onChangeInput, onFieldFocus, onUse }) {
  const { t } = useLingui();
  const { height, isCompact } = useSafeFrame();
  const isOnline = useIsOnline();
  const word = normalizeWord(input);
  const { candidate, errorCode, isLoading, requestNextVariant } = useWordSketch(word);
  const canRequest = isOnline && word !== "" && !isLoading;
  const isInUse = candidate?.sketch.svgPath === selectedSketch?.svgPath;
  const errorMessages = {
    rejected: t`Can't sketch that word`,
    not_found: t`Can't sketch that word`,
    unavailable: t`Try again later`
  };
  const message = isOnline ? errorMessages[errorCode] : t`Needs a connection; try Library or Draw`;
  useAnnouncement(message ?? (candidate && !isLoading ? t`Sketch of ${word} ready` : null));

  function sketchWord() {
    Keyboard.dismiss();
    // A library match is already shown, and needs no request.
    if (canRequest && candidate?.sketch.source !== "library") requestNextVariant();
  }

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.form}>
        <TextField
          label={t`Type any word`}
          enterKeyHint="go"
          value={input}
          onChangeText={(value) => onChangeInput(limitInput(value, input, MAX_WORD_LENGTH))}
          onFocus={onFieldFocus}
          onSubmitEditing={sketchWord}
          style={styles.field}
        />
        <Button
          label={t`Sketch it`}
          variant={candidate ? "secondary" : "primary"}
          isCompact
          disabled={!canRequest}
          onPress={sketchWord}
          style={styles.submit}
        />
      </View>
      {message && (
        <Notice icon={isOnline ? "alert-circle" : "wifi-off"} variant="label" message={message} />
      )}
      <WordPreview
        word={word}
        sketch={candidate?.sketch}
        isLoading={isLoading}
        sketchSize={Math.floor(height * (isCompact ? 0.28 : 0.35))}
      />
      {candidate && (
        <ButtonRow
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
              onPress: () => onUse(candidate.selection)
            }
          ]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  form: { flexDirection: "row", gap: 8 },
  field: { flex: 1 },
  submit: { borderRadius: RADII.small }
});
