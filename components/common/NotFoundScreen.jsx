import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import MessageView from "./MessageView";
import Screen from "./Screen";

export default function NotFoundScreen({ message }) {
  const { t } = useLingui();
  return (
    <Screen>
      <MessageView
        slug="map"
        title={t`No such page`}
        message={message ?? t`That link doesn't lead to a page here.`}
        actionLabel={t`Back to my diary`}
        onAction={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
