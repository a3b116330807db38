import { MatchType } from "./match-type.js";

const GRAVESTONE = "grief";
const MEMORIAL_SUBJECTS = [GRAVESTONE, "memorial candle", "coffin", "grave", "pet memorial", "urn"];
const ILLNESS_SUBJECTS = [
  ...["ambulance", "awareness ribbon", "caregiver", "hospital", "hospital bed", "ill", "iv drip"],
  ...["medical chart", "surgeon", "therapy"]
];
const SORROW_SUBJECTS = ["anxious", "broken heart", "crying", "gloomy", "lonely", "sad"];
const AILMENT_SUBJECTS = [
  ...["arm sling", "backache", "broken bone", "headache", "injured", "joint pain", "leg cast"],
  ...["nauseous", "stomachache", "virus"]
];
const RESTRICTED_SUBJECTS = new Set([
  ...MEMORIAL_SUBJECTS,
  ...["bomb", "bullet", "dagger", "pistol", "razor blade", "skull and crossbones"]
]);
const QUIET_SUBJECTS = new Set([
  ...MEMORIAL_SUBJECTS,
  ...ILLNESS_SUBJECTS,
  ...SORROW_SUBJECTS,
  ...AILMENT_SUBJECTS,
  "cemetery"
]);

/**
 * The keys of care.tsv, in order of precedence. `subjects` are the successive variants. A word keeps
 * its own picture ahead of them if that is among `ownSubjects`.
 */
export const CARE_TOPICS = Object.freeze({
  harm: { subjects: ["kindness", "seedling", "clasped hands"], ownSubjects: [] },
  "pet loss": { subjects: ["pet memorial", "memorial candle", "kindness"], ownSubjects: [] },
  loss: {
    subjects: ["memorial candle", "lily", "kindness", "consoling"],
    ownSubjects: ["pet memorial", "poppy"]
  },
  death: {
    subjects: ["memorial candle", "lily", GRAVESTONE],
    ownSubjects: [...MEMORIAL_SUBJECTS, "cemetery"]
  },
  cancer: {
    subjects: ["awareness ribbon", "kindness", "clasped hands"],
    ownSubjects: ILLNESS_SUBJECTS
  },
  addiction: {
    subjects: ["seedling", "kindness", "sunrise", "sobriety chip"],
    ownSubjects: ["therapy"]
  },
  illness: {
    subjects: ["kindness", "mending heart", "clasped hands", "consoling"],
    ownSubjects: [...ILLNESS_SUBJECTS, ...AILMENT_SUBJECTS, ...SORROW_SUBJECTS]
  },
  heartbreak: { subjects: ["broken heart", "mending heart", "kindness"], ownSubjects: [] },
  hardship: {
    subjects: ["kindness", "seedling", "consoling"],
    ownSubjects: [...SORROW_SUBJECTS, "empty wallet"]
  }
});

/** The key of care.tsv for a phrase that may be painful. It gets a quiet word's picture or none. */
export const UNCLEAR_TOPIC = "unclear";

/** Tests for a picture of death or a weapon, which one word of a phrase is too little reason for. */
export function hasRestrictedPicture({ targets }) {
  return RESTRICTED_SUBJECTS.has(targets[0][0]);
}

export function hasQuietPicture({ targets }) {
  return QUIET_SUBJECTS.has(targets[0][0]);
}

/** Returns the quiet pictures of `topic`. `segments` are those of the whole text. */
export function createCareMatch(topic, segments) {
  const { subjects, ownSubjects } = CARE_TOPICS[topic];
  const ownSubject = segments.length === 1 && segments[0].targets?.[0][0];
  const names = new Set(ownSubjects.includes(ownSubject) ? [ownSubject, ...subjects] : subjects);
  return { matchType: MatchType.CARE, targets: [...names].map((name) => [name]), isQuiet: true };
}

/** Flags a quiet picture that no care pattern chose. Such text is not known to be about a death. */
export function markQuietMatch(match) {
  if (match.targets[0][0] === GRAVESTONE) return createCareMatch("loss", []);
  const targets = match.targets.filter((target) => !target.includes(GRAVESTONE));
  return { ...match, targets, isQuiet: Boolean(match.isQuiet) || hasQuietPicture(match) };
}
