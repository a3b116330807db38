import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import MessageView from "../common/MessageView";
import ProgressBar from "../common/ProgressBar";
import Screen from "../common/Screen";

export default function MigrationScreen({ percent }) {
  const { t } = useLingui();
  const title = t`Sharpening the pencils`;
  return (
    <Screen>
      <MessageView
        slug="writing"
        title={title}
        message={t`Your diary is being prepared for this version of Pencilday. It only happens once.`}
      >
        <ProgressBar label={title} percent={percent} style={styles.progress} />
      </MessageView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220, marginTop: 22 }
});
