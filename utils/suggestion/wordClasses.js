// Word classes that every language has. A term names a class to match any of its members.

/** Punctuation, emoji, `grammar.delimiters` and the end of the line. */
export const END_CLASS = "@end";
export const NUMBER_CLASS = "@number";
/** A word that is in no list, such as a name. */
export const UNKNOWN_CLASS = "@unknown";
/** `grammar.fillers`. */
export const FILLER_CLASS = "@filler";
/** `grammar.fillers` and `care.fillers`. */
export const CARE_FILLER_CLASS = "@carefiller";

/** Returns `[className, list]` pairs: the built-in classes and `care.classes`. */
export function listWordClasses(grammar, care) {
  return [
    [END_CLASS, grammar.delimiters],
    [NUMBER_CLASS, grammar.numbers],
    [UNKNOWN_CLASS, []],
    [FILLER_CLASS, grammar.fillers],
    [CARE_FILLER_CLASS, [grammar.fillers, care.fillers].flat()],
    ...Object.entries(care.classes)
  ];
}
