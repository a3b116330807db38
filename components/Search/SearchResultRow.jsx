import { memo } from "react";
import { Text } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useSketchQuery } from "../../hooks/diary/diaryQueries";
import { splitByMatches } from "../../utils/search/searchEntries";
import { getSketchName } from "../../utils/sketch/library";
import EntryRow from "../common/EntryRow";

/** Reads its own sketch, so that only the rows near the screen read one. */
function SearchResultRow({ entry, terms }) {
  const styles = useStyles();
  const { formatWeekday, formatShortDay } = useDateFormat();
  const { data: sketch, error } = useSketchQuery(entry.sketchId);
  const lineSegments = splitByMatches(entry.text, terms);
  const nameSegments = splitByMatches(getSketchName(entry), terms);
  const hasMatch = (segments) => segments.some((segment) => segment.isMatch);

  const renderSegments = (segments) =>
    segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} style={styles.match}>
          {text}
        </Text>
      ) : (
        text
      )
    );

  return (
    <EntryRow
      entry={entry}
      sketch={error ? null : sketch}
      caption={`${formatWeekday(entry.date)}, ${formatShortDay(entry.date)}`}
      captionSuffix={
        hasMatch(nameSegments) && !hasMatch(lineSegments) && [" · ", renderSegments(nameSegments)]
      }
    >
      {renderSegments(lineSegments)}
    </EntryRow>
  );
}

export default memo(SearchResultRow);

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.primary, backgroundColor: colors.primaryContainer }
}));
