import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import AppText from "../common/AppText";
import OverlayScreen from "../common/OverlayScreen";
import MoodLabelRow from "./MoodLabelRow";

/** Asks for the mood of each of `labels`. Calls `onClose` with the answered labels, or with null. */
export default function MoodMapping({ labels, onClose }) {
  const { t } = useLingui();
  const [answers, setAnswers] = useState(labels);
  const openCount = answers.filter(({ mood }) => mood === null).length;
  const setMood = (key, mood) =>
    setAnswers((current) =>
      current.map((answer) => (answer.key === key ? { ...answer, mood } : answer))
    );

  return (
    <OverlayScreen
      title={t`Your own moods`}
      caption={
        openCount > 0
          ? t`${plural(openCount, { one: "# mood has no face. Its days are still imported.", other: "# moods have no face. Their days are still imported." })}`
          : t`Every mood has a face.`
      }
      action={{ label: t`Continue`, onPress: () => onClose(answers) }}
      onDismiss={() => onClose(null)}
    >
      <FlatList
        data={answers}
        renderItem={({ item }) => (
          <MoodLabelRow answer={item} onChange={(mood) => setMood(item.key, mood)} />
        )}
        ListHeaderComponent={
          <AppText color="textSecondary" isCentered style={styles.header}>
            {t`Choose the face that comes closest to each.`}
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  header: { paddingBottom: 4 }
});
