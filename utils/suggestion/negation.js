const hasCues = ({ entry }) => entry.weights !== undefined;

function isInScope(wordsBetween, scopeLength) {
  return wordsBetween.length < scopeLength && !wordsBetween.some(({ isDelimiter }) => isDelimiter);
}

function listFollowingCues(matches, negatorIndex, words, scopeLength) {
  const { endIndex } = matches[negatorIndex];
  return matches
    .slice(negatorIndex + 1, negatorIndex + 1 + scopeLength)
    .filter((match) => hasCues(match) && !words[match.startIndex].isDelimiter)
    .filter(({ startIndex }) => isInScope(words.slice(endIndex, startIndex), scopeLength));
}

function findPrecedingCue(matches, negatorIndex, words, scopeLength) {
  const { startIndex } = matches[negatorIndex];
  return matches
    .slice(Math.max(0, negatorIndex - scopeLength), negatorIndex)
    .filter(
      (match) => hasCues(match) && isInScope(words.slice(match.endIndex, startIndex), scopeLength)
    )
    .at(-1);
}

/**
 * Sets `isNegated` on each of `matches` that is in the scope of a negator. A negator of both
 * directions ("nicht", "pas") negates the preceding cue only if no cue follows it.
 */
export function markNegatedMatches(matches, words, { negators }) {
  matches.forEach(({ entry }, index) => {
    const followingCues = entry.negatesFollowing
      ? listFollowingCues(matches, index, words, negators.scopeBefore)
      : [];
    for (const cue of followingCues) cue.isNegated = true;
    if (!entry.negatesPreceding || followingCues.length > 0) return;
    const precedingCue = findPrecedingCue(matches, index, words, negators.scopeAfter);
    if (precedingCue) precedingCue.isNegated = true;
  });
}
