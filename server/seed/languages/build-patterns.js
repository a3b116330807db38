import { createRequire } from "node:module";
import { CARE_TOPICS } from "../../src/lexicon/care.js";
import { ENGLISH } from "../../src/lexicon/languages.js";
import { tokenize, toTerm } from "../../src/lexicon/tokenize.js";
import { readKeyedItems } from "../read-tsv.js";
import { listLatinVariants } from "./spelling-variants.js";

const require = createRequire(import.meta.url);

const NO_MATCH_SOURCE = "(?!)";
const WORD_START_SOURCE = "(?<![^ ])";
const WORD_END_SOURCE = "(?![^ ])";
const WILDCARD_SOURCE = "[^ ]*";

function joinAlternatives(sources) {
  return sources.length > 1 ? `(?:${sources.join("|")})` : (sources[0] ?? NO_MATCH_SOURCE);
}

/** Compiles the patterns of one file to regular expressions over tokenized text. */
class PatternCompiler {
  #records;
  #grammar;
  #areAccentsOptional;

  constructor(records, grammar, { areAccentsOptional }) {
    this.#records = records;
    this.#grammar = grammar;
    this.#areAccentsOptional = areAccentsOptional;
  }

  /** Tokenization leaves no character that is special in a regular expression. */
  #compileLiteral(text) {
    return [...tokenize(text, this.#grammar.elisions).join(" ")]
      .map((character) => {
        if (character === " ") return this.#grammar.isUnspaced ? " ?" : " ";
        if (!this.#areAccentsOptional) return character;
        return joinAlternatives(listLatinVariants(character, this.#grammar));
      })
      .join("");
  }

  #compileAlternative(text, location) {
    if (text.startsWith("@")) {
      const members = this.#records.filter(({ key }) => key === text);
      if (members.length === 0) throw new Error(`${location}: unknown class "${text}"`);
      return joinAlternatives(members.map((member) => this.#compilePattern(member)));
    }
    if (toTerm(text) === "") throw new Error(`${location}: "${text}" has no word`);
    return text
      .split("*")
      .map((literal) => this.#compileLiteral(literal))
      .join(WILDCARD_SOURCE);
  }

  #compilePattern({ location, item }) {
    const separator = this.#grammar.isUnspaced ? " ?" : " ";
    const [, start, body, end] = item.match(/^(\^?)(.*?)(\$?)$/);
    const elements = body.trim().split(/ +/);
    if (elements[0] === "..." || elements[0].endsWith("?")) {
      throw new Error(`${location}: "${item}" starts with an optional element`);
    }
    const sources = elements.map((element, index) => {
      if (element === "...") return `(?:${separator}.+)?`;
      const alternatives = element.replace(/\?$/, "").split("/");
      const source =
        (index > 0 ? separator : "") +
        joinAlternatives(alternatives.map((text) => this.#compileAlternative(text, location)));
      return element.endsWith("?") ? `(?:${source})?` : source;
    });
    return start + sources.join("") + end;
  }

  /** Returns the source that matches any pattern of `key`, trying those of more words first. */
  compileKey(key) {
    const countElements = ({ item }) => item.split(" ").length;
    const source = joinAlternatives(
      this.#records
        .filter((record) => record.key === key)
        .sort((first, second) => countElements(second) - countElements(first))
        .map((record) => this.#compilePattern(record))
    );
    return this.#grammar.isUnspaced ? source : WORD_START_SOURCE + source + WORD_END_SOURCE;
  }
}

function readPatternFile(tag, fileName, keys) {
  const isValidKey = (key) => key.startsWith("@") || keys.includes(key);
  return readKeyedItems(`languages/${tag}/${fileName}`, isValidKey);
}

/** Compiles the care.tsv of language `tag`. docs/word-data.md describes the pattern syntax. */
export function buildCarePatterns(tag, grammar) {
  const topics = Object.keys(CARE_TOPICS);
  const records = readPatternFile(tag, "care.tsv", [...topics, "harmless"]);
  const compiler = new PatternCompiler(records, grammar, { areAccentsOptional: true });
  return {
    exemptSource: compiler.compileKey("harmless"),
    sourcesByKey: Object.fromEntries(topics.map((topic) => [topic, compiler.compileKey(topic)]))
  };
}

/** Returns the English list of naughty-words as records, without the `unlisted` ones of `records`. */
function readPackageRecords(records) {
  const unlistedTerms = records.filter(({ key }) => key === "unlisted").map(({ item }) => item);
  return require("naughty-words/en.json")
    .map((word) => ({ location: "naughty-words", key: "rejected", item: toTerm(word) }))
    .filter(({ item }) => !unlistedTerms.includes(item))
    .flatMap((record) => [record, { ...record, item: `${record.item}s` }]);
}

/** Compiles the rejected.tsv of language `tag`. Accents are significant: "coño" is not "cono". */
export function buildRejectionPatterns(tag, grammar) {
  const records = readPatternFile(tag, "rejected.tsv", ["rejected", "allowed", "unlisted"]);
  if (tag === ENGLISH) records.push(...readPackageRecords(records));
  const compiler = new PatternCompiler(records, grammar, { areAccentsOptional: false });
  return {
    exemptSource: compiler.compileKey("allowed"),
    sourcesByKey: { rejected: compiler.compileKey("rejected") }
  };
}
