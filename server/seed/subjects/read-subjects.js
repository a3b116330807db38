import { readDirectoryRecords, splitField } from "../read-tsv.js";

/** Parses data/subjects into {location, name, senses, artIds}. Both datasets are built from it. */
export function readSubjects() {
  return readDirectoryRecords("subjects", 3).map(
    ({ location, fields: [name, senses, artIds] }) => ({
      location,
      name,
      senses: senses === "-" ? [] : splitField(senses, ","),
      artIds: splitField(artIds, " ")
    })
  );
}
