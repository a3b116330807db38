import { foldAccents } from "../../src/lexicon/tokenize.js";
import { HeadPosition, Role } from "../../src/lexicon/word-classes.js";
import { readKeyedItems } from "../read-tsv.js";

const ROLES = Object.values(Role);
const KEYS = [
  ...ROLES,
  ...["head", "spaces", "elisions", "spellings", "linking elements", "prefixes", "surnames"],
  ...["outer endings", "inner endings", "stem changes", "compound heads"]
];
// A consonant letter on its own in a rule is the final consonant of the preceding syllable.
const FINAL_JAMO = {
  ㄴ: "\u11ab",
  ㄷ: "\u11ae",
  ㄹ: "\u11af",
  ㅁ: "\u11b7",
  ㅂ: "\u11b8",
  ㅅ: "\u11ba",
  ㅆ: "\u11bb"
};

/** Splits "ge*t" into its prefix and suffix, decomposed. Text without "*" is a suffix. */
function parseAffixes(text) {
  const decomposedText = [...text]
    .map((character) => FINAL_JAMO[character] ?? character)
    .join("")
    .normalize("NFKD");
  return text.includes("*") ? decomposedText.split("*") : ["", decomposedText];
}

/** Expands "ando/é>ar" into one rule for each pair of alternatives, with and without accents. */
function parseEndingRules({ location, item }) {
  const [forms, bases] = item.split(">").map((side) => side.split("/"));
  if (!bases) throw new Error(`${location}: the ending "${item}" has no ">"`);
  return [...new Set([...forms, ...forms.map(foldAccents)])].flatMap((form) =>
    bases.map((base) => {
      const [prefix, suffix] = parseAffixes(form);
      const [basePrefix, baseSuffix] = parseAffixes(base);
      return { prefix, suffix, basePrefix, baseSuffix };
    })
  );
}

/** Parses the grammar.tsv of language `tag`. docs/word-data.md describes the format. */
export function readGrammar(tag) {
  const records = readKeyedItems(`languages/${tag}/grammar.tsv`, (key) => KEYS.includes(key));
  const getRecords = (key) => records.filter((record) => record.key === key);
  const getItems = (key) => getRecords(key).map(({ item }) => item);
  const [headPosition] = getItems("head");
  if (!Object.values(HeadPosition).includes(headPosition)) {
    throw new Error(`data/languages/${tag}/grammar.tsv: unknown head "${headPosition}"`);
  }
  return {
    functionWords: records.filter(({ key }) => ROLES.includes(key)),
    grammar: {
      headPosition,
      isUnspaced: getItems("spaces").includes("optional"),
      elisions: getItems("elisions"),
      spellings: getItems("spellings").map((item) => item.split(">")),
      linkingElements: getItems("linking elements"),
      prefixes: getItems("prefixes"),
      compoundHeads: getItems("compound heads"),
      surnames: getItems("surnames"),
      stemChanges: getItems("stem changes").map((item) => item.split(">")),
      outerEndings: getRecords("outer endings").flatMap(parseEndingRules),
      innerEndings: getRecords("inner endings").flatMap(parseEndingRules)
    }
  };
}
