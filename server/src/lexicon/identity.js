import { hasQuietPicture } from "./care.js";
import { MatchType } from "./match-type.js";
import { listDrawableParts, selectMainPart } from "./resolve-phrase.js";
import { PEOPLE_SUBJECTS } from "./risky-subjects.js";
import { Category, IDENTITY_CATEGORIES } from "./word-classes.js";

const LANGUAGE_STUDY_PATTERN =
  /^(class(es)?|course|learn\w*|lessons?|practi[cs]\w+|speak\w*|stud(y|ying|ied))$/;

export function isIdentityWord({ category }) {
  return IDENTITY_CATEGORIES.includes(category);
}

function findTargets(segments, headPosition) {
  const hasCategory = (category) => segments.some((segment) => segment.category === category);
  const parts = listDrawableParts(segments);
  const quietPart = parts.find(hasQuietPicture);
  if (quietPart) return quietPart.targets;

  const isOfPeople = (target) => target.every((subject) => PEOPLE_SUBJECTS.has(subject));
  const peoplePart = parts.find(({ targets }) => isOfPeople(targets[0]));
  if (peoplePart) return peoplePart.targets.filter(isOfPeople);
  if (hasCategory(Category.MEMBER)) return [["person"]];
  if (hasCategory(Category.GROUP)) return undefined;

  const isAboutLanguage = segments.some(({ english, text }) =>
    LANGUAGE_STUDY_PATTERN.test(english ?? text)
  );
  if (isAboutLanguage) return [["language"]];
  return parts.length > 0 ? selectMainPart(parts, segments, headPosition).targets : undefined;
}

/**
 * Resolves text that has an identity word, which itself is never drawn, to the people that it names
 * ("african woman") or to a thing of that origin ("thai soup"). Anything else is lettered.
 */
export function resolveIdentityPhrase(segments, headPosition) {
  const targets = findTargets(segments, headPosition);
  return targets && { matchType: MatchType.IDENTITY, targets, isQuiet: true };
}
