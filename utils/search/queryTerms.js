import { detectLanguages } from "../suggestion/detectLanguages";
import { getGrammar } from "../suggestion/grammar";
import { splitList } from "../suggestion/tokenize";
import { listWordForms } from "../suggestion/wordForms";
import { listWords } from "./searchText";

const QUOTATION_MARK = /["“”„«»「」]/;
// Korean joins nouns without a space, but a single syllable occurs inside too many words.
const HANGUL_COMPOUND_PART = /^[가-힣]{2}/;
const AMBIGUOUS_STEM = /^[a-zぁ-ゖ]{1,2}$/;

/** Returns the uninflected forms of `word`, except common words: "evening" does not find "even". */
function listBaseForms(word, language) {
  const grammar = getGrammar(language);
  const commonWords = splitList(grammar.commonWords);
  return listWordForms(grammar.hasSpaces ? word.normalize("NFD") : word, grammar)
    .map((form) => form.normalize("NFC"))
    .filter((form) => form !== word && !AMBIGUOUS_STEM.test(form) && !commonWords.includes(form));
}

function createForm(text, { isWholeWord }) {
  const needsBoundaries = !HANGUL_COMPOUND_PART.test(text);
  return { text, startsWord: needsBoundaries, endsWord: needsBoundaries && isWholeWord };
}

function createTerm(text, baseForms = []) {
  const forms = [
    createForm(text, { isWholeWord: false }),
    ...[...new Set(baseForms)].map((form) => createForm(form, { isWholeWord: true }))
  ];
  return { text, forms };
}

/** Returns a `{ text, forms }` term for each word and each quoted phrase of `query`. */
export function listQueryTerms(query, appLanguage) {
  function createWordTerm(word) {
    const languages = detectLanguages(word, appLanguage);
    return createTerm(
      word,
      languages.flatMap((language) => listBaseForms(word, language))
    );
  }

  return query.split(QUOTATION_MARK).flatMap((part, index) => {
    const words = listWords(part);
    const isQuoted = index % 2 === 1 && words.length > 0;
    return isQuoted ? [createTerm(words.join(" "))] : words.map(createWordTerm);
  });
}
