import { useLingui } from "@lingui/react/macro";
import { memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_PADDING } from "../../constants/layout";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { useDayQuery } from "../../hooks/diary/diaryQueries";
import { getSketchName } from "../../utils/sketch/library";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import Notice from "../common/Notice";
import ReadErrorView from "../common/ReadErrorView";
import PencilSketch from "../Sketch/PencilSketch";
import DayHeading from "./DayHeading";

function DayPage({ date }) {
  const { t } = useLingui();
  const { width, height, isCompact } = useSafeFrame();
  const { data: day, error, refetch } = useDayQuery(date);
  const sketchSize = Math.floor(Math.min(width - 80, height * (isCompact ? 0.32 : 0.42)));
  if (error) return <ReadErrorView onRetry={refetch} />;

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <DayHeading date={date} />
      <Card radius="large" style={styles.card}>
        {day && (
          <>
            <View accessible role="img" aria-label={getSketchName(day.entry) || t`Your drawing`}>
              <PencilSketch sketch={day.sketch} size={sketchSize} testID={`large-sketch-${date}`} />
            </View>
            <EntryLine
              text={day.entry.text}
              variant={isCompact ? "handwriting" : "handwritingTitle"}
              selectable
              style={styles.line}
            />
            {!day.sketch && (
              <Notice
                message={t`This drawing couldn't be read. Edit the day to give it a new one.`}
                style={styles.notice}
              />
            )}
          </>
        )}
      </Card>
    </ScrollView>
  );
}

export default memo(DayPage);

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 16 },
  line: { alignSelf: "stretch", textAlign: "center" },
  notice: { alignSelf: "stretch" }
});
