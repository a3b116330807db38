import { toTerm } from "../../src/lexicon/tokenize.js";
import { findDuplicates } from "../read-tsv.js";

const MAX_TARGET_SUBJECT_COUNT = 2;

/** Returns one message for each reference in the data files that cannot be resolved. */
export function findBrokenReferences({ subjects, associations, parents }, catalog, wordNet) {
  const subjectNames = new Set(subjects.map(({ name }) => name));
  const artIds = new Set(subjects.flatMap((subject) => subject.artIds));
  const messages = [];
  const checkSubject = (name, location) => {
    if (!subjectNames.has(name)) messages.push(`${location}: unknown subject "${name}"`);
  };
  const checkSense = (sense, location) => {
    if (!wordNet.findSynset(sense)) messages.push(`${location}: unknown sense "${sense}"`);
  };

  for (const { location, senses } of subjects) {
    for (const sense of senses) checkSense(sense, location);
  }
  for (const { location, targets } of associations) {
    for (const name of targets.flat()) checkSubject(name, location);
    if (targets.some((target) => target.length > MAX_TARGET_SUBJECT_COUNT)) {
      messages.push(`${location}: a target has more than ${MAX_TARGET_SUBJECT_COUNT} subjects`);
    }
  }
  for (const { location, sense, maxDistance, subject } of parents) {
    checkSense(sense, location);
    checkSubject(subject, location);
    if (!(maxDistance >= 1)) messages.push(`${location}: the distance must be at least 1`);
  }
  for (const { slug } of catalog) {
    if (!artIds.has(`own:${slug}`)) messages.push(`data/subjects: no subject lists own:${slug}`);
  }
  return [
    ...messages,
    ...findDuplicates(subjects.map(({ name, location }) => ({ key: name, location })))
  ];
}

/** Returns one message for each word that has a second association, which would be ignored. */
export function findDuplicateAssociations({ associations }) {
  return findDuplicates(
    associations.flatMap(({ location, words }) =>
      [...new Set(words.map(toTerm))].map((key) => ({ key, location }))
    )
  );
}
