function isInScope(words, startIndex, endIndex, scopeLength) {
  return (
    endIndex - startIndex < scopeLength &&
    !words.slice(startIndex, endIndex).some(({ isDelimiter }) => isDelimiter)
  );
}

function listNegatedMatches(negator, cueMatches, words, { scopeBefore, scopeAfter }) {
  const followingMatches = cueMatches.filter(
    ({ startIndex }) =>
      negator.entry.negatesFollowing &&
      startIndex >= negator.endIndex &&
      isInScope(words, negator.endIndex, startIndex, scopeBefore) &&
      !words[startIndex].isDelimiter
  );
  if (followingMatches.length > 0 || !negator.entry.negatesPreceding) return followingMatches;
  return cueMatches
    .filter(
      ({ endIndex }) =>
        endIndex <= negator.startIndex && isInScope(words, endIndex, negator.startIndex, scopeAfter)
    )
    .slice(-1);
}

/**
 * Sets `isNegated` on each of `matches` that is in the scope of a negator. A negator of both
 * directions ("nicht", "pas") negates the preceding cue only if no cue follows it.
 */
export function markNegatedMatches(matches, words, grammar) {
  const cueMatches = matches.filter(({ entry }) => entry.weights);
  for (const negator of matches) {
    if (!negator.entry.negatesFollowing && !negator.entry.negatesPreceding) continue;
    for (const match of listNegatedMatches(negator, cueMatches, words, grammar.negators)) {
      match.isNegated = true;
    }
  }
}
