import { useLingui } from "@lingui/react/macro";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import { describeMood } from "../../hooks/calendar/moodDescriptions";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { getSketchName } from "../../utils/search/sketchTerms";
import DamageNotice from "../Calendar/DamageNotice";
import Card from "../common/Card";
import EntryLine from "../common/EntryLine";
import Notice from "../common/Notice";
import MoodFace from "../Sketch/MoodFace";
import PencilSketch from "../Sketch/PencilSketch";

const MOOD_FACE_SIZE = 40;

function getSketchSize({ width, height, isCompact }, fontScale, hasNote) {
  const fullSize = Math.min(width * 0.82, height * (isCompact ? 0.31 : 0.42));
  // A smaller sketch lets an enlarged line, or the start of the note, show without scrolling.
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  if (hasLargeText && isCompact) return Math.floor(fullSize * 0.62);
  return Math.floor(hasLargeText || hasNote ? fullSize * 0.76 : fullSize);
}

export default function DayCard({ day: { entry, sketch, isDamaged } }) {
  const { t, i18n } = useLingui();
  const frame = useSafeFrame();
  const fontScale = useContext(FontScaleContext);

  return (
    <Card radius="large" style={styles.card}>
      <View accessible role="img" aria-label={getSketchName(entry, i18n.locale) || t`Your drawing`}>
        <PencilSketch
          sketch={sketch}
          size={getSketchSize(frame, fontScale, entry.hasNote)}
          date={entry.date}
          testID={`large-sketch-${entry.date}`}
        />
      </View>
      <EntryLine
        text={entry.text}
        variant={frame.isCompact ? "handwriting" : "handwritingTitle"}
        selectable
        isCentered
        style={styles.line}
      />
      {entry.mood && (
        <View accessible role="img" aria-label={describeMood(entry.mood, i18n)}>
          <MoodFace mood={entry.mood} size={MOOD_FACE_SIZE} />
        </View>
      )}
      {!sketch && (
        <Notice
          message={t`This drawing couldn't be read. Edit the day to give it a new one.`}
          style={styles.notice}
        />
      )}
      {sketch && isDamaged && <DamageNotice scope="day" style={styles.notice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 16 },
  line: { alignSelf: "stretch", marginHorizontal: "5%" },
  notice: { alignSelf: "stretch" }
});
