import { useCallback, useState } from "react";
import { useDiaryStore } from "../../contexts/StorageContext";
import { useServices } from "../../contexts/ServicesContext";
import useAsyncValue from "../../hooks/diary/useAsyncValue";
import { loadEditorSessions } from "../../storage/diary/editorSession";
import { toDateString } from "../../utils/dates/dates";
import BottomActions from "../common/BottomActions";
import MessageView from "../common/MessageView";
import NotFoundScreen from "../common/NotFoundScreen";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import TopBar from "../common/TopBar";
import EntryEditor from "./EntryEditor";

/** Opens the requested day or the stored draft, and asks which if they are different days. */
export default function EditorLoader({ date, edit, resume }) {
  const { clock } = useServices();
  const diary = useDiaryStore();
  const [chosenSession, setChosenSession] = useState(null);
  const { data, error, retry } = useAsyncValue(
    useCallback(
      () => loadEditorSessions(diary, { date, edit, resume }, toDateString(clock.now())),
      [diary, clock, date, edit, resume]
    )
  );

  if (!data) {
    return (
      <Screen>
        <TopBar isModal />
        {error && <ReadErrorView onRetry={retry} />}
      </Screen>
    );
  }

  const { requested, unfinished } = data;
  if (requested && unfinished && !chosenSession) {
    return (
      <Screen>
        <TopBar isModal />
        <MessageView
          slug="writing"
          title="Another day is unfinished"
          message={unfinished.openedDraft.text || "You started a drawing and haven't saved it."}
        />
        <BottomActions
          buttons={[
            {
              label: "Discard it",
              variant: "secondary",
              onPress: () => setChosenSession(requested)
            },
            { label: "Finish it", onPress: () => setChosenSession(unfinished) }
          ]}
        />
      </Screen>
    );
  }

  const session = chosenSession ?? unfinished ?? requested;
  if (!session) return <NotFoundScreen message="Only today and past days can be written." />;
  return <EntryEditor session={session} />;
}
