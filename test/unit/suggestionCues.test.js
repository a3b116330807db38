import libraryItems from "../../assets/library.json";
import { CUES_BY_SLUG } from "../../utils/suggestion/cues";
import { NEUTRAL_TERMS } from "../../utils/suggestion/neutralTerms";
import { splitList, tokenize, WORD_JOINER } from "../../utils/suggestion/tokenize";

const listCues = (cuesByLevel) => Object.values(cuesByLevel).flatMap(splitList);
const allCues = Object.values(CUES_BY_SLUG).flatMap(listCues);

describe("the suggestion word data", () => {
  it("has cues for exactly the drawings of the library", () => {
    expect(Object.keys(CUES_BY_SLUG).sort()).toEqual(libraryItems.map(({ slug }) => slug).sort());
  });

  it("uses only the known levels", () => {
    const levels = new Set(Object.values(CUES_BY_SLUG).flatMap(Object.keys));
    expect(levels).toEqual(new Set(["direct", "related", "weak", "excluded"]));
  });

  it("spells every term as the tokenizer emits it", () => {
    const unreachableTerms = [...allCues, ...NEUTRAL_TERMS].filter(
      (term) => tokenize(term).join(WORD_JOINER) !== term
    );
    expect(unreachableTerms).toEqual([]);
  });

  it("lists a cue once per drawing", () => {
    const duplicateCues = Object.values(CUES_BY_SLUG)
      .map(listCues)
      .flatMap((cues) => cues.filter((cue, index) => cues.indexOf(cue) !== index));
    expect(duplicateCues).toEqual([]);
  });

  it("has no cue that is also a neutral term", () => {
    expect(NEUTRAL_TERMS.filter((term) => allCues.includes(term))).toEqual([]);
  });
});
