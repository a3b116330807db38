/** The grammatical function of a word in a phrase. The values are the keys of grammar.tsv. */
export const Role = Object.freeze({
  STOP: "stop words",
  CONNECTOR: "connectors",
  STACKING_CONNECTOR: "stacking connectors",
  NEGATOR: "negators",
  TRAILING_NEGATOR: "trailing negators",
  NAME_SUFFIX: "name suffixes",
  GENERIC: "generic words"
});

/** A class of words with its own resolution rule. The first three are the keys of identity.tsv. */
export const Category = Object.freeze({
  /** A nationality or language, which may also describe a thing: "thai". */
  ORIGIN: "origin",
  /** An ethnicity, religion, disability, gender or orientation: "jewish". */
  GROUP: "group",
  /** A noun for a member of a group: "refugee". */
  MEMBER: "member",
  COUNTRY: "country",
  DISEASE: "disease",
  NAME: "name"
});

export const IDENTITY_CATEGORIES = [Category.ORIGIN, Category.GROUP, Category.MEMBER];

/** The keys of care.tsv for words that restrict a phrase's picture, in order of precedence. */
export const Caution = Object.freeze({
  /** Absence, stopping, failure, grief, or what one person does to another: "gone", "called me". */
  NEGATIVE: "negative",
  /** A pronoun or an auxiliary, which makes the phrase a sentence: "I", "was". */
  CLAUSE: "clause",
  /** A word of repetition, amount or intent, which a plain noun phrase lacks: "again", "whole". */
  QUALIFIER: "qualifier",
  /** A word that casts doubt only on a means of harm or an addictive thing: "bought", "morning". */
  HABIT: "habit",
  /** A word of company, without which a person beside a drink may be its drinker: "with". */
  COMPANY: "company",
  /** A harmless word, which restricts nothing although it has no picture or only a symbol: "craft". */
  ORDINARY: "ordinary"
});

/** Stands for a personal name in the text that the care patterns read, where `@name` matches it. */
export const NAME_PLACEHOLDER = "§";

/** The position of the main noun in a phrase. */
export const HeadPosition = Object.freeze({
  FIRST: "first",
  BEFORE_CONNECTOR: "before connector",
  LAST: "last"
});

export function isContentWord({ role }) {
  return role === undefined || role === Role.GENERIC;
}

export function isConnector({ role }) {
  return role === Role.CONNECTOR || role === Role.STACKING_CONNECTOR;
}
