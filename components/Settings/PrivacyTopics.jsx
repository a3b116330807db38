import { useLingui } from "@lingui/react/macro";
import { Platform } from "react-native";
import TopicList from "./TopicList";

export default function PrivacyTopics() {
  const { t } = useLingui();
  const isAndroid = Platform.OS === "android";
  const topics = [
    {
      title: t`Your diary stays on your phone`,
      text: t`There is no account, no advertising and no tracking. Drawings are suggested on the phone, so your line is never sent.`
    },
    {
      title: t`Only one word is ever sent`,
      text: t`“Sketch it”, under your line or in the Word tab, sends only that word and its language, and only when you tap it. Our server keeps neither the word nor your IP address.`
    },
    {
      title: t`The lock keeps it private`,
      text: isAndroid
        ? t`With the face lock on, the diary is hidden in the app switcher and screenshots are blocked.`
        : t`With the face lock on, the diary is hidden in the app switcher.`
    },
    {
      title: t`It moves with you`,
      text: isAndroid
        ? t`The diary is included in your phone's own system backup, so it can move with you to a new phone, though Android leaves out a very large diary.`
        : t`The diary is included in your phone's own system backup, so it can move with you to a new phone.`
    },
    {
      title: t`Backups are yours`,
      text: t`Pencilday's backup goes only to the storage that you choose. That file has no password, so keep it somewhere private.`
    }
  ];
  return <TopicList title={t`Privacy`} topics={topics} />;
}
