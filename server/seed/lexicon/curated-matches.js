import { MatchType } from "../../src/lexicon/match-type.js";
import { foldAccents, toTerm } from "../../src/lexicon/tokenize.js";

/** Maps each art id to the name of the subject that lists it earliest among its drawings. */
export function indexSubjectsByArtId(subjects) {
  const entries = subjects
    .flatMap(({ name, artIds }) => artIds.map((artId, rank) => ({ artId, name, rank })))
    .sort((first, second) => first.rank - second.rank);
  const subjectsByArtId = new Map();
  for (const { artId, name } of entries) {
    if (!subjectsByArtId.has(artId)) subjectsByArtId.set(artId, name);
  }
  return subjectsByArtId;
}

/** Returns {matchType, targets} by term for associations, subject names and library tags. */
export function buildCuratedMatches({ subjects, associations }, catalog) {
  const matches = new Map();
  const addMatch = (text, matchType, targets) => {
    const term = toTerm(text);
    if (!matches.has(term)) matches.set(term, { matchType, targets });
  };

  for (const { words, targets } of associations) {
    for (const word of words) addMatch(word, MatchType.ASSOCIATION, targets);
  }
  for (const { name } of subjects) addMatch(name, MatchType.NAME, [[name]]);

  const subjectsByArtId = indexSubjectsByArtId(subjects);
  const getTargets = (slug) => [[subjectsByArtId.get(`own:${slug}`)]];
  for (const { slug, name } of catalog) addMatch(name, MatchType.NAME, getTargets(slug));
  for (const { slug, tags } of catalog) {
    for (const tag of tags) addMatch(tag, MatchType.TAG, getTargets(slug));
  }

  for (const [term, { matchType, targets }] of [...matches]) {
    addMatch(foldAccents(term), matchType, targets);
  }
  return matches;
}
