import { useLingui } from "@lingui/react/macro";
import { isDiskFullError } from "../../storage/keyValue/storageErrors";
import MessageView from "../common/MessageView";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import RepairScreen from "./RepairScreen";

/** Says why the diary did not open and what to do about it. */
export default function OpenErrorScreen({ error, isRetry, reopenDiary }) {
  const { t } = useLingui();
  const retryOpening = () => reopenDiary();

  if (isDiskFullError(error)) {
    return (
      <Screen>
        <MessageView
          slug="suitcase"
          title={t`Your phone is out of space`}
          message={t`Every day is safe, but Pencilday needs a little room to open your diary. Free up some space, without deleting Pencilday, then try again.`}
          actionLabel={t`Try again`}
          onAction={retryOpening}
        />
      </Screen>
    );
  }
  if (error.code === "newer_version") {
    return (
      <Screen>
        <MessageView
          slug="smartphone"
          title={t`Update Pencilday`}
          message={t`Your diary was saved by a newer version of the app. Every day is safe, and will be here once you've updated.`}
        />
      </Screen>
    );
  }
  // A failed read can be temporary, so repair is offered only if it fails again.
  if (error.code === "damaged_root" || isRetry) {
    return <RepairScreen error={error} reopenDiary={reopenDiary} />;
  }
  return (
    <Screen>
      <ReadErrorView onRetry={retryOpening} />
    </Screen>
  );
}
