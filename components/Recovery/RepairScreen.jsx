import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RunningActionsContext } from "../../contexts/RunningActionsContext";
import useRepairActions from "../../hooks/recovery/useRepairActions";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import MessageView from "../common/MessageView";
import OverlayHost from "../common/OverlayHost";
import Screen from "../common/Screen";

function RepairChoices({ error, reopenDiary }) {
  const { t } = useLingui();
  const { recoverDiary, restoreBackup, exportRawData } = useRepairActions(error, reopenDiary);
  const exportButton = { label: t`Export raw data`, variant: "plain", onPress: exportRawData };
  const retryButton = { label: t`Try again`, variant: "plain", onPress: () => reopenDiary() };

  return (
    <MessageView
      slug="bandage"
      title={t`Your diary needs mending`}
      message={t`Part of it couldn't be read. Recovering keeps every day that is still on this phone.`}
    >
      <View style={styles.actions}>
        <Button label={t`Recover my diary`} onPress={recoverDiary} />
        <Button label={t`Restore a backup`} variant="secondary" onPress={restoreBackup} />
        <ButtonRow
          buttons={error.code === "damaged_root" ? [exportButton] : [retryButton, exportButton]}
        />
      </View>
    </MessageView>
  );
}

/** For a diary that does not open. It has its own dialogs, because LockGate is not mounted. */
export default function RepairScreen(props) {
  const [runningActions] = useState(() => new Set());
  return (
    <RunningActionsContext value={runningActions}>
      <OverlayHost>
        <Screen>
          <RepairChoices {...props} />
        </Screen>
      </OverlayHost>
    </RunningActionsContext>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: "stretch", gap: 10, marginTop: 20 }
});
