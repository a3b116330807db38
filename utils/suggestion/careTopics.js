// The painful topics, and the quiet drawings that replace the suggestions of a line with one.
import { splitList } from "./tokenize.js";

const MIN_AMBIGUOUS_TERM_COUNT = 2;
const MIN_CUED_SCORE = 0.5;
const SCORE_STEP = 0.05;

// Fit any painful line. None is festive, a means of harm or something that a person gives up.
const QUIET_SLUGS = splitList(`
  sad crying lonely anxious stressed tired angry hug cloud rain moon sunrise plant chat phone-call
  doctor
`);

// Fit a painful line, and do not offend an ordinary one that was mistaken for it.
const GENTLE_SLUGS = splitList("hug cloud");

// By priority. A topic suggests its `defaults` in order, and `allowed` ones if the line cues them.
const TOPICS = [
  { name: "selfHarm", defaults: "hug sad heart cloud", allowed: "" },
  {
    name: "death",
    defaults: "grief candle crying hug",
    allowed: "broken-heart heart flower dog cat rabbit"
  },
  { name: "abuse", defaults: "sad anxious cloud crying", allowed: "broken-heart" },
  { name: "recovery", defaults: "sunrise plant calendar heart", allowed: "grateful calm" },
  {
    name: "addiction",
    defaults: "hug plant cloud sunrise",
    allowed: "heart grateful calm calendar"
  },
  {
    name: "illness",
    defaults: "doctor hug heart cloud",
    allowed: "hospital vet grateful bed flower dog cat rabbit"
  },
  { name: "heartbreak", defaults: "broken-heart sad crying cloud", allowed: "argument" },
  { name: "distress", defaults: "sad hug cloud rain", allowed: "broken-heart" }
].map(({ name, defaults, allowed }) => ({
  name,
  defaultSlugs: splitList(defaults),
  allowedSlugs: new Set([...QUIET_SLUGS, ...splitList([defaults, allowed])])
}));

export const TOPIC_NAMES = TOPICS.map(({ name }) => name);
export const DISTRESS_TOPIC = TOPICS.find(({ name }) => name === "distress");

/**
 * Returns the painful topics of `careMatches`, by priority. Without a topic's term, several
 * sensitive or ambiguous terms together ("urges", "razor") count as distress.
 */
export function listTopics(careMatches) {
  const matches = careMatches.filter(({ entry }) => entry.listName !== "harmless");
  if (matches.length === 0) return [];
  const topics = TOPICS.filter(({ name }) => matches.some(({ entry }) => entry.listName === name));
  if (topics.length > 0 || new Set(matches.map(({ term }) => term)).size < MIN_AMBIGUOUS_TERM_COUNT)
    return topics;
  return [DISTRESS_TOPIC];
}

/** Returns the topic's first default, then the strong `cuedCandidates`, then its other defaults. */
export function listQuietCandidates({ defaultSlugs }, cuedCandidates) {
  const cuedSlugs = cuedCandidates
    .filter(({ score }) => score >= MIN_CUED_SCORE)
    .map(({ slug }) => slug);
  const slugs = new Set([defaultSlugs[0], ...cuedSlugs, ...defaultSlugs]);
  return [...slugs].map((slug, rank) => ({ slug, score: 1 - rank * SCORE_STEP }));
}

/** Returns `candidates`, followed by those of `GENTLE_SLUGS` that they lack. */
export function appendGentleCandidates(candidates) {
  const newSlugs = GENTLE_SLUGS.filter((slug) => !candidates.some((other) => other.slug === slug));
  return [...candidates, ...newSlugs.map((slug) => ({ slug, score: 0 }))];
}
