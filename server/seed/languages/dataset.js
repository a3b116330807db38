/** The languages table. `DatasetDefinition` in build-seed-data.js describes the fields. */
export const languagesDataset = {
  name: "languages",
  inputs: [
    { path: "data/languages" },
    { path: "seed/emoji" },
    { path: "seed/languages" },
    { path: "seed/read-tsv.js" },
    { path: "seed/subjects" },
    { path: "src/database/schema/lexicon.schema.js" },
    { path: "src/lexicon/care.js" },
    { path: "src/lexicon/languages.js" },
    { path: "src/lexicon/match-type.js" },
    { path: "src/lexicon/pattern-matcher.js" },
    { path: "src/lexicon/tokenize.js" },
    { path: "src/lexicon/word-classes.js" }
  ],
  packageNames: ["emojibase-data", "naughty-words", "wanakana"],
  async buildRows() {
    const { buildLanguages } = await import("./build-languages.js");
    return buildLanguages();
  }
};
