import { memo } from "react";
import { Text } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useThumbnailQuery } from "../../hooks/diary/diaryQueries";
import useLanguage from "../../hooks/language/useLanguage";
import { findMatchingTag } from "../../utils/search/searchEntries";
import { containsTerm, normalizeText } from "../../utils/search/searchText";
import { getSketchName } from "../../utils/search/sketchTerms";
import { splitByMatches } from "../../utils/search/splitByMatches";
import AppText from "../common/AppText";
import EntryRow from "../common/EntryRow";

// A larger passage would outweigh the line, and push the match out of its three lines.
const MAX_PASSAGE_SCALE = 1.4;

/**
 * Shows the sketch's name, its tag or the note's passage where the line does not explain the match.
 * Reads its own thumbnail, so that only the rows near the screen read one.
 */
function SearchResultRow({ entry, terms, searchIndex, noteMatch }) {
  const styles = useStyles();
  const { formatWeekday, formatShortDay } = useDateFormat();
  const { data: sketch, error } = useThumbnailQuery(entry);
  const sketchName = getSketchName(entry, useLanguage());
  const otherTerms = terms.filter((term) => !containsTerm(normalizeText(entry.text), term));
  const keyword = otherTerms.some((term) => containsTerm(normalizeText(sketchName), term))
    ? sketchName
    : findMatchingTag(searchIndex, entry.sketchId, otherTerms);
  const showsPassage = otherTerms.some((term) => noteMatch?.termTexts.includes(term.text));
  const passage = showsPassage ? noteMatch.passage : undefined;

  const highlightMatches = (fullText) =>
    splitByMatches(fullText, terms).map(({ text, isMatch }, index) =>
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
      captionSuffix={keyword && [" · ", highlightMatches(keyword)]}
      accessibilityHint={passage}
      footer={
        passage && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={3}
            maxScale={MAX_PASSAGE_SCALE}
            style={styles.passage}
          >
            {highlightMatches(passage)}
          </AppText>
        )
      }
    >
      {highlightMatches(entry.text)}
    </EntryRow>
  );
}

export default memo(SearchResultRow);

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.primary, backgroundColor: colors.primaryContainer },
  passage: { marginTop: 2, paddingHorizontal: 3 }
}));
