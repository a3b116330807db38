import { router } from "expo-router";
import MessageView from "./MessageView";
import Screen from "./Screen";

export default function NotFoundScreen({ message = "That link doesn't lead to a page here." }) {
  return (
    <Screen>
      <MessageView
        slug="map"
        title="No such page"
        message={message}
        actionLabel="Back to my diary"
        onAction={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
