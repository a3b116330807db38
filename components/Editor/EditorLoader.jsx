import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import useEditorSessionsQuery from "../../hooks/editor/useEditorSessionsQuery";
import AppText from "../common/AppText";
import BottomActions from "../common/BottomActions";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import MessageView from "../common/MessageView";
import NotFoundScreen from "../common/NotFoundScreen";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import EntryEditor from "./EntryEditor";

function DraftSummary({ draft: { date, text } }) {
  const { t } = useLingui();
  const { formatFullDate } = useDateFormat();
  const today = useToday();
  return (
    <MessageView
      slug="writing"
      title={t`Another day is unfinished`}
      message={formatFullDate(date ?? today)}
    >
      <Card style={styles.draft}>
        {text ? (
          <EntryLine text={text} isCentered />
        ) : (
          <AppText isCentered>{t`You started a drawing and haven't saved it.`}</AppText>
        )}
      </Card>
    </MessageView>
  );
}

/** Opens the requested day or the stored draft, and asks which if they are different days. */
export default function EditorLoader({ date, edit, resume }) {
  const { t } = useLingui();
  const [chosenSession, setChosenSession] = useState(null);
  const { data, error, refetch } = useEditorSessionsQuery({ date, edit, resume });

  if (!data) {
    return (
      <Screen>
        <TopBar isModal />
        {error && <ReadErrorView onRetry={refetch} />}
      </Screen>
    );
  }

  const { requestedSession, draftSession } = data;
  if (requestedSession && draftSession && !chosenSession) {
    return (
      <Screen>
        <TopBar isModal />
        <DraftSummary draft={draftSession.openedDraft} />
        <BottomActions
          buttons={[
            {
              label: t`Discard it`,
              variant: "secondary",
              onPress: () => setChosenSession(requestedSession)
            },
            { label: t`Finish it`, onPress: () => setChosenSession(draftSession) }
          ]}
        />
      </Screen>
    );
  }

  const session = chosenSession ?? draftSession ?? requestedSession;
  if (!session) return <NotFoundScreen message={t`Only today and past days can be written.`} />;
  return <EntryEditor session={session} />;
}

const styles = StyleSheet.create({
  draft: { alignSelf: "stretch", marginTop: 10, padding: 16 }
});
