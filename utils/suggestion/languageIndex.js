import { loadEmojiCues, loadLibraryItems, loadWordData } from "../../locales/wordData.js";
import { splitIntoBatches } from "../common/batches.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { runSteps } from "../common/steps.js";
import { listItemTerms } from "../search/drawingTerms.js";
import { CARE_LIST_NAMES, CAUTION_LIST_NAMES, EVIDENCE_LIST_NAMES } from "./careLists.js";
import { IDENTITY_SLUGS } from "./drawingGroups.js";
import { getGrammar } from "./grammar.js";
import { TermTable } from "./TermTable.js";
import { parseTerms, splitList, tokenize, WORD_JOINER } from "./tokenize.js";
import { CARE_FILLER_CLASS, FILLER_CLASS, listWordClasses } from "./wordClasses.js";
import { createWordReader } from "./wordReader.js";

const NAME_WEIGHT = 1.1;
const FIRST_TAG_WEIGHT = 1;
const TAG_WEIGHT_STEP = 0.01;
export const LEVEL_WEIGHTS = { direct: 0.95, related: 0.55, weak: 0.25, excluded: 0 };
// A pattern with "{a,b}" expands to several terms.
const PATTERNS_PER_STEP = 50;
const SINGLE_WORD = /^[a-z]+$/;

/** Returns the term that matches `tokens`. */
export function joinTokens(tokens, { hasSpaces }) {
  return tokens.join(hasSpaces ? WORD_JOINER : "");
}

function addCue(table, term, slug, weight) {
  const entry = table.addTerm(term);
  entry.weights ??= {};
  entry.weights[slug] = weight;
  return entry;
}

function addLabels(table, slug, labels) {
  labels.forEach((label, index) => {
    const term = SINGLE_WORD.test(label)
      ? label
      : joinTokens(tokenize(label, table.grammar), table.grammar);
    if (table.entriesByTerm.get(term)?.weights[slug]) return;
    const weight = index === 0 ? NAME_WEIGHT : FIRST_TAG_WEIGHT - (index - 1) * TAG_WEIGHT_STEP;
    addCue(table, term, slug, weight).isLabel = true;
  });
}

function addCues(table, slug, cuesByLevel = {}) {
  for (const [level, weight] of Object.entries(LEVEL_WEIGHTS)) {
    for (const term of parseTerms(cuesByLevel[level], table.grammar))
      addCue(table, term, slug, weight);
  }
}

/** Calls `visitTerm` with each term of `list`, in steps. */
function* visitTerms(list, grammar, visitTerm) {
  for (const patterns of splitIntoBatches(splitList(list), PATTERNS_PER_STEP)) {
    yield;
    parseTerms(patterns, grammar).forEach(visitTerm);
  }
}

function* addFlag(table, list, flagName) {
  yield* visitTerms(list, table.grammar, (term) => {
    table.addTerm(term)[flagName] = true;
  });
}

function* restrictIdentityTerms(table, list) {
  yield* visitTerms(list, table.grammar, (term) => {
    const entry = table.addTerm(term);
    const cues = Object.entries(entry.weights ?? {}).filter(([slug]) => IDENTITY_SLUGS.has(slug));
    Object.assign(entry, { isIdentity: true, weights: Object.fromEntries(cues) });
  });
}

function* createCueTable(language, grammar) {
  const { drawings, neutral } = loadWordData(language, "vocabulary");
  const table = new TermTable(grammar, FILLER_CLASS);
  for (const item of loadLibraryItems()) {
    addLabels(table, item.slug, listItemTerms(item, language));
    addCues(table, item.slug, drawings[item.slug]);
    addCues(table, item.slug, loadEmojiCues()[item.slug]);
    yield;
  }
  yield* restrictIdentityTerms(table, loadWordData(language, "care").identity);
  yield* addFlag(table, neutral, "isNeutral");
  yield* addFlag(table, loadWordData(language, "functionWords"), "isCommon");
  yield* addFlag(table, grammar.commonWords, "isCommon");
  yield* addFlag(table, grammar.negators.before, "negatesFollowing");
  yield* addFlag(table, grammar.negators.after, "negatesPreceding");
  yield* table.addAliasesInSteps();
  return table;
}

function* createCareTable(care, listNames, grammar) {
  const table = new TermTable(grammar, CARE_FILLER_CLASS);
  for (const listName of listNames) {
    yield* visitTerms(care[listName], grammar, (term) => table.addTerm(term, { listName }));
  }
  yield* table.addAliasesInSteps();
  return table;
}

const indexesByLanguage = new Map();

function* buildIndex(language) {
  const grammar = getGrammar(language);
  yield;
  const care = loadWordData(language, "care");
  yield;
  const cueTable = yield* createCueTable(language, grammar);
  const careTable = yield* createCareTable(care, CARE_LIST_NAMES, grammar);
  const cautionTable = yield* createCareTable(care, CAUTION_LIST_NAMES, grammar);
  const evidenceTable = yield* createCareTable(care, EVIDENCE_LIST_NAMES, grammar);
  // Separate, because one Korean word can have an `ordinary` stem and a `doubt` ending.
  const doubtTable = yield* createCareTable(care, ["doubt"], grammar);
  const memberTable = yield* createCareTable(care, ["member"], grammar);
  yield;
  const readWords = createWordReader(grammar, listWordClasses(grammar, care), [
    cueTable,
    careTable,
    cautionTable,
    evidenceTable,
    doubtTable,
    memberTable
  ]);
  indexesByLanguage.set(language, {
    grammar,
    cueTable,
    careTable,
    cautionTable,
    evidenceTable,
    doubtTable,
    memberTable,
    readWords
  });
}

/** Returns the remaining steps of building the index of `language`, which all callers share. */
export const getIndexSteps = memoizeByKey(buildIndex);

/**
 * Returns `{ grammar, cueTable, careTable, cautionTable, evidenceTable, doubtTable, memberTable,
 * readWords }` for `language`, built on first use. An entry of `cueTable` has `weights` by slug,
 * flags, or both. An entry of the other tables has the `listName` of its list in care.json.
 */
export function getLanguageIndex(language) {
  runSteps(getIndexSteps(language));
  return indexesByLanguage.get(language);
}
