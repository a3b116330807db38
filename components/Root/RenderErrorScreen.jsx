import { useLingui } from "@lingui/react/macro";
import MessageView from "../common/MessageView";
import Screen from "../common/Screen";

export default function RenderErrorScreen({ onRetry }) {
  const { t } = useLingui();
  return (
    <Screen>
      <MessageView
        slug="confused"
        title={t`Something slipped`}
        message={t`This page couldn't be shown. Your saved days are safe.`}
        actionLabel={t`Try again`}
        onAction={onRetry}
      />
    </Screen>
  );
}
