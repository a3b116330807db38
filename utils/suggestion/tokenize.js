export const WORD_JOINER = "_";
export const GAP_TOKEN = "*";

const ALPHABETIC_WORD = "[a-z0-9\\u00df-\\u10ff\\u1e00-\\u1fff]+";
const HANGUL_WORD = "[\\u1100-\\u11ff가-힣]+";
const KATAKANA_WORD = "[ァ-ヺ][ァ-ヺー]*";
const HIRAGANA_OR_HAN_CHARACTER = "[ぁ-ゖー々\\u3400-\\u9fff]";
const PUNCTUATION_CHARACTER = "[.,;:!?()—。、\\n]";
const CURRENCY_OR_EMOJI = "[$£€₹\\u2300-\\u2bff\\u{1f000}-\\u{1faff}]";
const TOKEN = new RegExp(
  [
    ALPHABETIC_WORD,
    HANGUL_WORD,
    KATAKANA_WORD,
    HIRAGANA_OR_HAN_CHARACTER,
    PUNCTUATION_CHARACTER,
    CURRENCY_OR_EMOJI
  ].join("|"),
  "gu"
);
export const SYMBOL = new RegExp(`${PUNCTUATION_CHARACTER}|${CURRENCY_OR_EMOJI}`, "u");

const EMOTICON_REWRITES = [
  [/(^|\s)[:;=]-?[)d]+(?=\s|$)|:-?\)/g, " 🙂 "],
  [/:'?-?\(/g, " 🙁 "],
  [/<3(?!\d)/g, " ❤ "]
];

const NON_ASCII_CHARACTER = /[^ -~\n]/;
const ALTERNATIVES = /^(.*?)\{(.*?)\}(.*)$/;
const TERM_PUNCTUATION = /['-]/g;
const SIMPLIFIABLE_CHARACTER = /[\u0300-\u036fßæœァ-ヶ]/g;
const LIGATURES = { ß: "ss", æ: "ae", œ: "oe" };
const KATAKANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

function foldCaseAndWidth(text) {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'");
}

// In NFD, an ending can start inside a Hangul syllable, and an accent is a separate character.
function decomposeText(text, { hasSpaces }) {
  return hasSpaces && NON_ASCII_CHARACTER.test(text) ? text.normalize("NFD") : text;
}

/** Splits `text` into words, punctuation and emoji. Each hiragana or Han character is a token. */
export function splitTokens(text) {
  return text.match(TOKEN) ?? [];
}

/** Returns the lower-case tokens of `text`, after `EMOTICON_REWRITES` and `grammar.rewrites`. */
export function tokenize(text, grammar) {
  const rewrittenText = EMOTICON_REWRITES.concat(grammar.rewrites).reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldCaseAndWidth(text)
  );
  return splitTokens(decomposeText(rewrittenText, grammar));
}

function simplifyCharacter(character) {
  if (character < "ァ") return LIGATURES[character] ?? "";
  return String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Returns the decomposed `text` without accents and ligatures, and with hiragana for katakana. */
export function simplifySpelling(text) {
  return text.replace(SIMPLIFIABLE_CHARACTER, simplifyCharacter);
}

const joinList = (list = "") => (Array.isArray(list) ? list.join(" ") : list);

/** Splits a list of the word data, a string or an array of strings, at whitespace. */
export function splitList(list) {
  return joinList(list).match(/\S+/g) ?? [];
}

function expandAlternatives(term) {
  const match = ALTERNATIVES.exec(term);
  if (!match) return [term];
  const [, start, alternatives, end] = match;
  return alternatives
    .split(",")
    .flatMap((alternative) => expandAlternatives(start + alternative + end));
}

/** Like `splitList`, with each term spelled as its tokens and each "{a,b}" expanded. */
export function parseTerms(list, grammar) {
  const text = foldCaseAndWidth(joinList(list)).replace(TERM_PUNCTUATION, WORD_JOINER);
  const terms = splitList(decomposeText(text, grammar));
  return text.includes("{") ? terms.flatMap(expandAlternatives) : terms;
}
