import { readDirectoryRecords, splitField } from "../read-tsv.js";

/**
 * Parses data/subjects into {location, name, senses, artIds, drawnArtIds}. Both datasets are built
 * from it. An art id in parentheses only links an emoji to its subject and is not in `drawnArtIds`.
 */
export function readSubjects() {
  return readDirectoryRecords("subjects", 3).map(
    ({ location, fields: [name, senses, artIds] }) => ({
      location,
      name,
      senses: senses === "-" ? [] : splitField(senses, ","),
      artIds: splitField(artIds, /[ ()]/),
      drawnArtIds: splitField(artIds, " ").filter((artId) => !artId.startsWith("("))
    })
  );
}
