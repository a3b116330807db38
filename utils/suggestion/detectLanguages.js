import { DEFAULT_LANGUAGE } from "../../constants/languages.js";
import { loadWordData } from "../../locales/wordData.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { appendValue } from "./grammar.js";
import { splitList } from "./tokenize.js";

const LATIN_LANGUAGES = ["en", "es", "pt", "fr", "de"];
const HAN_LANGUAGES = ["zh", "ja"];
const LATIN_WORD = /[a-zß-öø-ÿœ]+/g;
const ENDS_IN_LATIN_LETTER = /[a-zß-öø-ÿœ]$/i;
const CJK_CHARACTER = /[ぁ-ヺㄱ-ㅣ\u3400-\u9fff가-힣ｦ-ﾝ]/g;
const HANGUL_CHARACTER = /[ㄱ-ㅣ가-힣]/;
const KANA_CHARACTER = /[ぁ-ヺｦ-ﾝ]/;
// A lead of this many function words excludes the app's language.
const DECISIVE_LEAD = 2;

const getLanguagesByWord = memoizeByKey((languages) => {
  const languagesByWord = new Map();
  for (const language of languages) {
    for (const word of splitList(loadWordData(language, "functionWords"))) {
      appendValue(languagesByWord, word, language);
    }
  }
  return languagesByWord;
});

/** Returns those of `languages` with the most function words in `tokens`, and their lead. */
function findLeaders(tokens, languages, appLanguage) {
  const languagesByWord = getLanguagesByWord(languages);
  const counts = {};
  for (const token of tokens) {
    languagesByWord.get(token)?.forEach((language) => {
      counts[language] = (counts[language] ?? 0) + 1;
    });
  }
  const maxCount = Math.max(0, ...Object.values(counts));
  const leaders = languages.filter((language) => counts[language] === maxCount);
  return { leaders, lead: maxCount - (counts[appLanguage] ?? 0) };
}

function detectByFunctionWords(tokens, languages, appLanguage, defaultLanguages) {
  const { leaders, lead } = findLeaders(tokens, languages, appLanguage);
  if (lead >= DECISIVE_LEAD) return leaders;
  if (lead > 0) return [appLanguage, ...leaders];
  return languages.includes(appLanguage) ? [appLanguage] : [appLanguage, ...defaultLanguages];
}

function detectCjkLanguages(characters, appLanguage) {
  const text = characters.join("");
  if (HANGUL_CHARACTER.test(text)) return ["ko"];
  // Chinese writers borrow single kana, such as "の".
  if (KANA_CHARACTER.test(text)) return appLanguage === "zh" ? HAN_LANGUAGES : ["ja"];
  return detectByFunctionWords(characters, HAN_LANGUAGES, appLanguage, HAN_LANGUAGES);
}

/**
 * Returns the languages that `text` may be in, judged by its script and function words: one, or
 * several if the evidence is weak. It loads only the functionWords.json files.
 */
export function detectLanguages(text, appLanguage) {
  const cjkCharacters = text.match(CJK_CHARACTER) ?? [];
  const latinWords = text.toLowerCase().match(LATIN_WORD) ?? [];
  if (cjkCharacters.length + latinWords.length === 0) return [appLanguage];
  const cjkLanguages =
    cjkCharacters.length > 0 ? detectCjkLanguages(cjkCharacters, appLanguage) : [];
  // A CJK word has about two characters.
  if (cjkCharacters.length >= 2 * latinWords.length) return cjkLanguages;
  // The last word may be incomplete: "De" on the way to "Dentist" must not load three vocabularies.
  const completeWords = ENDS_IN_LATIN_LETTER.test(text) ? latinWords.slice(0, -1) : latinWords;
  const latinLanguages = detectByFunctionWords(completeWords, LATIN_LANGUAGES, appLanguage, [
    DEFAULT_LANGUAGE
  ]);
  return [...new Set([...latinLanguages, ...cjkLanguages])];
}
