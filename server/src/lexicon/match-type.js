/** The resolution step that produced a result. */
export const MatchType = Object.freeze({
  ASSOCIATION: "association",
  NAME: "name",
  TAG: "tag",
  INFLECTION: "inflection",
  SYNONYM: "synonym",
  PARENT: "parent",
  COMPOUND: "compound",
  EMOJI: "emoji",
  TRANSLATION: "translation",
  CARE: "care",
  IDENTITY: "identity",
  PHRASE: "phrase",
  SPELLING: "spelling",
  LETTERING: "lettering",
  NOT_FOUND: "not_found",
  REJECTED: "rejected"
});
