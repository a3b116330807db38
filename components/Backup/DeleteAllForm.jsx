import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useStoredState } from "../../contexts/StorageContext";
import { useColors } from "../../contexts/ThemeContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useBackupFlow from "../../hooks/backup/useBackupFlow";
import useDeleteAllFlow from "../../hooks/backup/useDeleteAllFlow";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import useKeyboardVisible from "../../hooks/common/useKeyboardVisible";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import ActionCard from "../common/ActionCard";
import AppText from "../common/AppText";
import Button from "../common/Button";
import MessageView from "../common/MessageView";
import TextField from "../common/TextField";
import { BACKUP_OVERLAYS } from "./backupOverlays";

/** The field and its button stay above the keyboard, while the warning scrolls. */
export default function DeleteAllForm() {
  const { t } = useLingui();
  const colors = useColors();
  const { backUpNow } = useBackupFlow(BACKUP_OVERLAYS);
  const deleteAll = useDeleteAllFlow();
  const runBackupAction = useBackupAction();
  const runAction = useExclusiveAction();
  const [input, setInput] = useState("");
  const { isCompact } = useSafeFrame();
  const hasDrawing = !useKeyboardVisible() && !isCompact;
  const dayCount = useStoredState((state) => state.dayCount);
  // With backup on, deleting backs up by itself.
  const offersBackup = useStoredState(
    ({ settings, deviceState }) => dayCount > 0 && !settings.backupOn && deviceState.isBackupPending
  );

  const confirmationWord = t({
    message: "DELETE",
    comment: "The user types this word to confirm deleting everything"
  });
  const confirmationLabel = t`Type ${confirmationWord} to confirm`;
  const failureDialog = {
    title: t`Couldn't delete your data`,
    message: t`Your diary is still on this phone. Please try again.`
  };

  const warning = t`${plural(dayCount, {
    0: "Every setting on this phone will be erased for good. A backup in your cloud storage is kept.",
    one: "The # day on this phone, its drawing and every setting will be erased for good. A backup in your cloud storage is kept.",
    other:
      "All # days on this phone, their drawings and every setting will be erased for good. A backup in your cloud storage is kept."
  })}`;

  return (
    <>
      <MessageView
        slug={hasDrawing ? "broom" : null}
        title={t`Erase your diary?`}
        message={warning}
      >
        {offersBackup && (
          <ActionCard
            title={t`Some days are not backed up yet.`}
            actionLabel={t`Back up first`}
            onAction={() => runBackupAction(backUpNow)}
            style={styles.backupOffer}
          />
        )}
      </MessageView>
      <View style={styles.confirmation}>
        <AppText variant="label" maxScale={MAX_COMPACT_FONT_SCALE} aria-hidden>
          {confirmationLabel}
        </AppText>
        <TextField
          label={confirmationLabel}
          placeholder=""
          autoCapitalize="characters"
          autoCorrect={false}
          value={input}
          onChangeText={setInput}
          style={{ borderColor: colors.decoration }}
        />
        <Button
          label={t`Delete everything`}
          icon="trash-2"
          disabled={input.trim().toUpperCase() !== confirmationWord.toUpperCase()}
          onPress={() => runAction(deleteAll, failureDialog)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backupOffer: { alignSelf: "stretch", marginTop: 12 },
  confirmation: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 }
});
