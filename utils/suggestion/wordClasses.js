// Word classes that every language has. A term names a class to match any of its members.

/** Punctuation, `grammar.delimiters` and the end of the line. */
export const END_CLASS = "@end";
export const NUMBER_CLASS = "@number";
/** `grammar.fillers`. */
export const FILLER_CLASS = "@filler";
/** `grammar.fillers` and `care.fillers`. */
export const CARE_FILLER_CLASS = "@carefiller";

/** Returns `[className, list]` pairs: the built-in classes that have a list, and `care.classes`. */
export function listWordClasses(grammar, care) {
  return [
    [END_CLASS, grammar.delimiters],
    [NUMBER_CLASS, grammar.numbers],
    [FILLER_CLASS, grammar.fillers],
    [CARE_FILLER_CLASS, [grammar.fillers, care.fillers].flat()],
    ...Object.entries(care.classes)
  ];
}
