import { MAX_TRIGGER_LENGTH } from "../../src/lexicon/pattern-matcher.js";
import { foldAccents, tokenize } from "../../src/lexicon/tokenize.js";
import { NAME_PLACEHOLDER } from "../../src/lexicon/word-classes.js";
import { listLatinVariants } from "./spelling-variants.js";

const GAP = "...";
const WORD_START_SOURCE = "(?<![^ ])";
const WORD_END_SOURCE = "(?![^ ])";
const WILDCARD_SOURCE = "[^ ]*";

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

function joinSources(sources) {
  return sources.length > 1 ? `(?:${sources.join("|")})` : sources[0];
}

function joinAlternatives(alternatives) {
  return {
    source: joinSources(alternatives.map(({ source }) => source)),
    triggers: [...new Set(alternatives.flatMap(({ triggers }) => triggers))],
    minSpaceCount: Math.min(...alternatives.map(({ minSpaceCount }) => minSpaceCount))
  };
}

/** Returns the list whose shortest trigger is longest, which the fewest texts satisfy. */
function selectTriggers(triggerLists) {
  const getMinLength = (triggers) => Math.min(...triggers.map(({ length }) => length));
  return triggerLists.toSorted((first, second) => getMinLength(second) - getMinLength(first))[0];
}

/** Compiles the patterns of one file to the {source, triggers, minSpaceCount} of `PatternMatcher`. */
export class PatternCompiler {
  #records;
  #grammar;
  #separator;
  #areAccentsOptional;
  #classesByName = new Map([
    ["@name", { source: NAME_PLACEHOLDER, triggers: [NAME_PLACEHOLDER], minSpaceCount: 0 }]
  ]);

  constructor(records, grammar, { areAccentsOptional }) {
    this.#records = records;
    this.#grammar = grammar;
    this.#separator = grammar.isUnspaced ? " ?" : " ";
    this.#areAccentsOptional = areAccentsOptional;
  }

  #listVariants(text) {
    return this.#areAccentsOptional ? listLatinVariants(text, this.#grammar) : [text];
  }

  /** Tokenization leaves no character that is special in a regular expression. */
  #compileLiteral(text, location) {
    const tokenLists = text.split("*").map((part) => tokenize(part, this.#grammar.elisions));
    if (tokenLists.flat().length === 0) throw new Error(`${location}: "${text}" has no word`);
    const compileToken = (token) =>
      [...token].map((character) => joinSources(this.#listVariants(character))).join("");
    const listTriggers = (token) =>
      this.#listVariants(token).map((variant) => foldAccents(variant).slice(0, MAX_TRIGGER_LENGTH));
    return {
      source: tokenLists
        .map((tokens) => tokens.map(compileToken).join(this.#separator))
        .join(WILDCARD_SOURCE),
      triggers: selectTriggers(tokenLists.flat().map(listTriggers)),
      minSpaceCount: sumValues(tokenLists.map((tokens) => tokens.slice(1).length))
    };
  }

  #compileClass(name, location) {
    if (!this.#classesByName.has(name)) {
      const members = this.#records.filter(({ key }) => key === name);
      if (members.length === 0) throw new Error(`${location}: unknown class "${name}"`);
      const alternatives = members.map((member) => this.#compileSequence(member));
      this.#classesByName.set(name, joinAlternatives(alternatives));
    }
    return this.#classesByName.get(name);
  }

  /** An optional element has no `triggers` and no `minSpaceCount`. */
  #compileElement(element, separator, location) {
    if (element === GAP) return { source: `(?:${separator}.+)?` };
    const compileAlternative = (text) =>
      text.startsWith("@")
        ? this.#compileClass(text, location)
        : this.#compileLiteral(text, location);
    const { source, triggers, minSpaceCount } = joinAlternatives(
      element.replace(/\?$/, "").split("/").map(compileAlternative)
    );
    return element.endsWith("?")
      ? { source: `(?:${separator}${source})?` }
      : { source: separator + source, triggers, minSpaceCount };
  }

  #compileSequence({ location, item }) {
    const [, start, body, end] = item.match(/^(\^?)(.*?)(\$?)$/);
    if (/[$^]/.test(body)) throw new Error(`${location}: "${item}" has an anchor in its middle`);
    const elements = body
      .trim()
      .split(/ +/)
      .map((element, index) =>
        this.#compileElement(element, index > 0 ? this.#separator : "", location)
      );
    if (!elements[0].triggers)
      throw new Error(`${location}: "${item}" starts with an optional element`);
    const requiredElements = elements.filter(({ triggers }) => triggers);
    return {
      source: start + elements.map(({ source }) => source).join("") + end,
      triggers: selectTriggers(requiredElements.map(({ triggers }) => triggers)),
      minSpaceCount: sumValues(requiredElements.map(({ minSpaceCount }) => minSpaceCount + 1)) - 1
    };
  }

  /** In a language with spaces, a pattern matches only whole words. */
  compilePattern(record) {
    const pattern = this.#compileSequence(record);
    if (this.#grammar.isUnspaced) return { ...pattern, minSpaceCount: 0 };
    return { ...pattern, source: WORD_START_SOURCE + pattern.source + WORD_END_SOURCE };
  }
}
