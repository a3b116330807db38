import { useLingui } from "@lingui/react/macro";
import MessageView from "./MessageView";

export default function ReadErrorView({ onRetry }) {
  const { t } = useLingui();
  return (
    <MessageView
      slug="book"
      title={t`The diary wouldn't open`}
      message={t`Nothing has been changed. Try again, or restart your phone if this keeps happening.`}
      actionLabel={t`Try again`}
      onAction={onRetry}
    />
  );
}
