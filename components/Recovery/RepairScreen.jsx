import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import { RunningActionsContext } from "../../contexts/RunningActionsContext";
import useRepairActions from "../../hooks/recovery/useRepairActions";
import Button from "../common/Button";
import MessageView from "../common/MessageView";
import OverlayHost from "../common/OverlayHost";
import Screen from "../common/Screen";
import TextLink from "../common/TextLink";

function RepairChoices({ error, reopenDiary }) {
  const { t } = useLingui();
  const { recoverDiary, restoreBackup, exportRawData } = useRepairActions(error, reopenDiary);

  return (
    <>
      <MessageView
        slug="bandage"
        title={t`Your diary needs mending`}
        message={t`Part of it couldn't be read. Recovering keeps every day that is still on this phone.`}
      />
      <View style={styles.actions}>
        <Button label={t`Recover my diary`} onPress={recoverDiary} />
        <Button label={t`Restore a backup`} variant="secondary" onPress={restoreBackup} />
        <View style={styles.links}>
          {error.code !== "damaged_root" && (
            <TextLink label={t`Try again`} onPress={() => reopenDiary()} />
          )}
          <TextLink label={t`Export raw data`} onPress={exportRawData} />
        </View>
      </View>
    </>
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
  actions: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  links: { flexDirection: "row", justifyContent: "center" }
});
