import { DEFAULT_LANGUAGE } from "../../constants/languages.js";
import { loadLibraryItems, loadWordData } from "../../locales/wordData.js";
import { getDrawingName } from "../../utils/search/drawingTerms.js";
import {
  CARE_LIST_NAMES,
  CAUTION_LIST_NAMES,
  EVIDENCE_LIST_NAMES
} from "../../utils/suggestion/careLists.js";
import { getGrammar } from "../../utils/suggestion/grammar.js";
import { getLanguageIndex, LEVEL_WEIGHTS } from "../../utils/suggestion/languageIndex.js";
import { suggestSlugs } from "../../utils/suggestion/rankDrawings.js";
import {
  GAP_TOKEN,
  parseTerms,
  splitList,
  tokenize,
  WORD_JOINER
} from "../../utils/suggestion/tokenize.js";
import { listWordClasses } from "../../utils/suggestion/wordClasses.js";

const MAX_DATA_BYTES = 210_000;
const LEVELS = Object.keys(LEVEL_WEIGHTS);
const KEYS_BY_FILE = {
  vocabulary: ["drawings", "neutral"],
  care: [
    "classes",
    "fillers",
    "identity",
    "member",
    "doubt",
    ...CARE_LIST_NAMES,
    ...CAUTION_LIST_NAMES,
    ...EVIDENCE_LIST_NAMES
  ],
  grammar: splitList(`
    hasSpaces correctsSpelling rewrites negators delimiters fillers numbers commonWords compounds
    minStemLength endings negatedEndings stemPatterns irregularForms capitalizesNouns
    toleratedTokenCount
  `)
};

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const listUnknownKeys = (object, keys) => Object.keys(object).filter((key) => !keys.includes(key));

function formatErrors(message, values) {
  return values.length > 0 ? [`${message}: ${values.join(" ").normalize("NFC")}`] : [];
}

function listStructureErrors(language) {
  const files = Object.keys(KEYS_BY_FILE).map((fileName) => loadWordData(language, fileName));
  const byteCount = new TextEncoder().encode(JSON.stringify(files)).length;
  const {
    endings = [],
    negatedEndings = [],
    irregularForms = []
  } = loadWordData(language, "grammar");
  return [
    ...Object.entries(KEYS_BY_FILE).flatMap(([fileName, keys]) =>
      formatErrors(
        `Unknown keys in ${fileName}.json`,
        listUnknownKeys(loadWordData(language, fileName), keys)
      )
    ),
    ...formatErrors(
      'Rules without exactly one ">"',
      [...endings, ...negatedEndings, ...irregularForms].filter(
        (rule) => rule.split(">").length !== 2
      )
    ),
    ...(byteCount > MAX_DATA_BYTES ? [`${byteCount} bytes of data exceed ${MAX_DATA_BYTES}`] : [])
  ];
}

function listDrawingErrors(language) {
  const { drawings } = loadWordData(language, "vocabulary");
  const slugs = loadLibraryItems().map(({ slug }) => slug);
  const requiredKeys = language === DEFAULT_LANGUAGE ? [] : ["name", "tags"];
  return [
    ...formatErrors(
      "Duplicate names",
      listDuplicates(slugs.map((slug) => drawings[slug]?.name).filter(Boolean))
    ),
    ...formatErrors("Unknown slugs", listUnknownKeys(drawings, slugs)),
    ...Object.entries(drawings).flatMap(([slug, drawing]) => [
      ...formatErrors(
        `${slug}: missing keys`,
        requiredKeys.filter((key) => !drawing[key])
      ),
      ...formatErrors(
        `${slug}: unknown keys`,
        listUnknownKeys(drawing, [...requiredKeys, ...LEVELS])
      ),
      ...formatErrors(
        `${slug}: duplicate cues`,
        listDuplicates(LEVELS.flatMap((level) => splitList(drawing[level])))
      )
    ])
  ];
}

function listTermErrors(language) {
  const grammar = getGrammar(language);
  const { drawings, neutral } = loadWordData(language, "vocabulary");
  const care = loadWordData(language, "care");
  const parseLists = (lists) => lists.flatMap((list) => parseTerms(list, grammar));
  const wordClasses = new Map(listWordClasses(grammar, care));
  const isReachable = (word) =>
    word === GAP_TOKEN ||
    wordClasses.has(word) ||
    (word !== "" && tokenize(word, grammar).join(grammar.hasSpaces ? " " : "") === word);
  const cues = parseLists(
    Object.values(drawings).flatMap((drawing) => LEVELS.map((level) => drawing[level]))
  );
  const careTerms = parseLists(CARE_LIST_NAMES.map((listName) => care[listName]));
  const cautionTerms = parseLists(CAUTION_LIST_NAMES.map((listName) => care[listName]));
  const { entriesByTerm } = getLanguageIndex(language).cueTable;
  return [
    ...formatErrors(
      "Terms that tokenize() never produces",
      [
        ...cues,
        ...careTerms,
        ...cautionTerms,
        ...parseLists([neutral, care.identity, care.member, care.doubt]),
        ...parseLists(EVIDENCE_LIST_NAMES.map((listName) => care[listName]))
      ].filter((term) => !term.split(WORD_JOINER).every(isReachable))
    ),
    ...formatErrors(
      "Class members of several words",
      parseLists([...wordClasses.values()]).filter((term) => term.includes(WORD_JOINER))
    ),
    ...formatErrors(
      "Duplicate terms in care.json",
      [careTerms, cautionTerms].flatMap(listDuplicates)
    ),
    ...formatErrors(
      "Neutral terms that are also cues",
      parseLists([neutral]).filter((term) => entriesByTerm.get(term).weights)
    )
  ];
}

function listNameErrors(language) {
  const outrankedSlugs = Object.keys(loadWordData(language, "vocabulary").drawings).filter(
    (slug) => suggestSlugs(getDrawingName(slug, language), language)[0] !== slug
  );
  return formatErrors("Drawings that their own name does not suggest first", outrankedSlugs);
}

/** Returns one message for each kind of error in the word data of `language`. */
export function listDataErrors(language) {
  const structureErrors = [...listStructureErrors(language), ...listDrawingErrors(language)];
  // The remaining checks build the index, which requires well-formed data.
  return structureErrors.length > 0
    ? structureErrors
    : [...listTermErrors(language), ...listNameErrors(language)];
}

/** Returns the library slugs that the vocabulary of `language` lacks. */
export function listUntranslatedSlugs(language) {
  const { drawings } = loadWordData(language, "vocabulary");
  return loadLibraryItems()
    .map(({ slug }) => slug)
    .filter((slug) => !drawings[slug]);
}
