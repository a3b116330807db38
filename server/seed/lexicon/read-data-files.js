import { parseTargets, readDirectoryRecords, readRecords, splitField } from "../read-tsv.js";
import { readSubjects } from "../subjects/read-subjects.js";

function readAssociations() {
  return readDirectoryRecords("associations", 2).map(({ location, fields: [targets, words] }) => ({
    location,
    targets: parseTargets(targets),
    words: splitField(words, ",")
  }));
}

function readParents() {
  return readRecords("parents.tsv", 3).map(({ location, fields: [sense, distance, subject] }) => ({
    location,
    sense,
    maxDistance: Number(distance),
    subject
  }));
}

/** Parses the word data under server/data. docs/word-service.md describes the formats. */
export function readDataFiles() {
  return { subjects: readSubjects(), associations: readAssociations(), parents: readParents() };
}
