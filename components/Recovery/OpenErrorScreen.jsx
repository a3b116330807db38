import { useLingui } from "@lingui/react/macro";
import { isDiskFullError } from "../../storage/keyValue/storageErrors";
import MessageView from "../common/MessageView";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";

/** Says why the diary did not open and what to do about it. */
export default function OpenErrorScreen({ error, onRetry }) {
  const { t } = useLingui();
  return (
    <Screen>
      {isDiskFullError(error) ? (
        <MessageView
          slug="suitcase"
          title={t`Your phone is out of space`}
          message={t`This version of Pencilday needs a little room to prepare your diary. Every day is safe. Free up some space, without deleting Pencilday, then try again.`}
          actionLabel={t`Try again`}
          onAction={onRetry}
        />
      ) : (
        <ReadErrorView onRetry={onRetry} />
      )}
    </Screen>
  );
}
