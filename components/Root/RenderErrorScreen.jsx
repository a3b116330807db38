import MessageView from "../common/MessageView";
import Screen from "../common/Screen";

export default function RenderErrorScreen({ onRetry }) {
  return (
    <Screen>
      <MessageView
        slug="confused"
        title="Something slipped"
        message="This page couldn't be shown. Your saved days are safe."
        actionLabel="Try again"
        onAction={onRetry}
      />
    </Screen>
  );
}
