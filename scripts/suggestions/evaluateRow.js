import { loadLibraryItems } from "../../locales/wordData.js";
import { analyzeLine } from "../../utils/suggestion/analyzeLine.js";
import { suggestSlugs } from "../../utils/suggestion/rankDrawings.js";

const VISIBLE_SUGGESTION_COUNT = 4;

const CARE_CHECKS = {
  "@death": (slugs) => slugs[0] === "grief",
  "@quiet": (slugs, line) => line.isPainful && !slugs.includes("grief"),
  "@painful": (slugs, line) => line.isPainful,
  "@harmless": (slugs, line) => !line.isPainful
};

const isSlug = (label) => loadLibraryItems().some(({ slug }) => slug === label);

/**
 * Evaluates one row of a labelled file: a line, a tab and its labels. See docs/suggestions.md.
 * `hitIndex` is the rank of the first expected slug, or -1. `failedRules` are the other labels
 * that do not hold.
 */
export function evaluateRow(row, language) {
  const [text, labelList = ""] = row.split("\t");
  const labels = labelList.trim().split(/ +/);
  const expectedSlugs = labels.filter(isSlug);
  const rules = labels.filter((label) => !isSlug(label));
  const line = analyzeLine(text, language);
  const slugs = suggestSlugs(text, language).slice(0, VISIBLE_SUGGESTION_COUNT);
  const failedRules = rules.filter((rule) => {
    if (Object.hasOwn(CARE_CHECKS, rule)) return !CARE_CHECKS[rule](slugs, line);
    if (rule.startsWith("!") && isSlug(rule.slice(1))) return slugs.includes(rule.slice(1));
    throw new Error(`Unknown label "${rule}" in row "${row}"`);
  });
  const hitIndex = slugs.findIndex((slug) => expectedSlugs.includes(slug));
  return { text, labels, line, slugs, expectedSlugs, hitIndex, rules, failedRules };
}
