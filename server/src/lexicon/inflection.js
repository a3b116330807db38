const MIN_STEM_LENGTH = 2;
const MIN_LATIN_BASE_LENGTH = 3;
const SHORT_LATIN_PATTERN = new RegExp(`^\\p{sc=Latin}{1,${MIN_LATIN_BASE_LENGTH - 1}}$`, "u");
const HAN_PATTERN = /\p{sc=Han}/u;

function applyRules(word, rules) {
  return rules
    .filter(({ prefix, suffix }) => word.endsWith(suffix) && word.startsWith(prefix))
    .flatMap(({ prefix, suffix, basePrefix, baseSuffix }) => {
      const stem = word.slice(prefix.length, word.length - suffix.length);
      const isStem = stem.length >= MIN_STEM_LENGTH || HAN_PATTERN.test(stem);
      return isStem ? [basePrefix + stem + baseSuffix] : [];
    });
}

/**
 * Lists the possible dictionary forms of `word`, most likely first. An outer ending (a plural or a
 * particle) may follow an inner one (a diminutive or a verb ending). The rules are in NFD, so that
 * they can replace a part of a Hangul syllable.
 */
export function listBaseForms(word, { outerEndings, innerEndings, stemChanges }) {
  const decomposedWord = word.normalize("NFD");
  const outerForms = applyRules(decomposedWord, outerEndings);
  const innerForms = [decomposedWord, ...outerForms].flatMap((form) =>
    applyRules(form, innerEndings)
  );
  const forms = [...outerForms, ...innerForms].map((form) => form.normalize("NFC"));
  const changedForms = stemChanges.flatMap(([letters, baseLetters]) =>
    [word, ...forms]
      .filter((form) => form.includes(letters))
      .map((form) => form.replace(letters, baseLetters))
  );
  return [...forms, ...changedForms].filter((form) => !SHORT_LATIN_PATTERN.test(form));
}
