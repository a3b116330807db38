import MessageView from "./MessageView";

export default function ReadErrorView({ onRetry }) {
  return (
    <MessageView
      slug="book"
      title="The diary wouldn't open"
      message="Nothing has been changed. Try again, or restart your phone if this keeps happening."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
