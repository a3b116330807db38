import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import BottomActions from "../components/common/BottomActions";
import Screen from "../components/common/Screen";
import ScrollArea from "../components/common/ScrollArea";
import TopBar from "../components/common/TopBar";
import ImportIntro from "../components/Import/ImportIntro";
import SourceList from "../components/Import/SourceList";
import { SCREEN_PADDING } from "../constants/layout";
import { usePickedFile } from "../contexts/PickedFileContext";
import useExclusiveAction from "../hooks/common/useExclusiveAction";
import { describeReadFailure } from "../hooks/import/errorMessages";

export default function ImportScreen() {
  const { t, i18n } = useLingui();
  const { pickFile } = usePickedFile();
  const runAction = useExclusiveAction();
  // ImportFileHandler takes over from here, even if the lock closes this screen meanwhile.
  const chooseFile = () => runAction(() => pickFile("import"), describeReadFailure(i18n));

  return (
    <Screen>
      <TopBar title={t`Import a diary`} />
      <ScrollArea contentContainerStyle={styles.content}>
        <ImportIntro />
        <SourceList onChoose={chooseFile} />
      </ScrollArea>
      <BottomActions buttons={[{ label: t`Choose a file`, icon: "folder", onPress: chooseFile }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 14,
    padding: SCREEN_PADDING,
    paddingTop: 4
  }
});
