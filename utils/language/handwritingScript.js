const HANGUL_PATTERN = /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7A3]/;
const KANA_PATTERN = /[\u3041-\u30FA\uFF66-\uFF9F]/;
const HAN_PATTERN = /[\u3400-\u9FFF\uF900-\uFAFF]/;
// Greek, Armenian to Southeast Asian scripts, Vietnamese and presentation forms.
const UNSUPPORTED_SCRIPT_PATTERN =
  /[\u0370-\u03FF\u0530-\u1CFF\u1EA0-\u1EF1\uFB00-\uFDFF\uFE70-\uFEFC]/;

/** Returns the key in HANDWRITING_FONTS for `text`. `language` decides text in Han characters only. */
export function getHandwritingScript(text, language) {
  if (HANGUL_PATTERN.test(text)) return "korean";
  if (KANA_PATTERN.test(text)) return "japanese";
  if (HAN_PATTERN.test(text)) return language === "ja" ? "japanese" : "chinese";
  return UNSUPPORTED_SCRIPT_PATTERN.test(text) ? "system" : "latin";
}
