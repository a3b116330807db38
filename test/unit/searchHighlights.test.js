import * as fc from "fast-check";
import { matchNote } from "../../utils/search/matchNote";
import { listQueryTerms } from "../../utils/search/queryTerms";
import { splitByMatches } from "../../utils/search/splitByMatches";

const listSegments = (text, query) => splitByMatches(text, listQueryTerms(query, "en"));
const getPassage = (note, query) => matchNote(note, listQueryTerms(query, "en")).passage;

test.each([
  ["cafe", "Café, then cafe", ["Café", "cafe"]],
  ["strasse", "Große Straße", ["Straße"]],
  ["didnt", "I didn’t go", ["didn’t"]],
  ["ete", "C’est l’été", ["été"]],
  ["rain", "Rain on the train", ["Rain"]],
  ["cats", "A cat to catch", ["cat"]]
])("%s in %s highlights %j", (query, text, expected) => {
  const matches = listSegments(text, query).filter((segment) => segment.isMatch);
  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

test("the segments of any text join to that text", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), fc.nat(5), (text, index) => {
    const segments = listSegments(text, text.slice(index, index + 2));
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ["plain words", "and so on "],
  ["apostrophes, which folding removes", "didn't "],
  ["letters that folding doubles", "Größe "]
])("the passage has the match after 5,000 %s", (_name, filler) => {
  const note = `${filler.repeat(5000)}a heron stood ${filler.repeat(5000)}`;
  expect(getPassage(note, "heron")).toMatch(/^….{1,30}heron.{1,100}…$/);
});

test("the passage of a short note is the note on one line", () => {
  expect(getPassage("A heron.\n\nThen tea.", "heron")).toBe("A heron. Then tea.");
});

test("a passage does not cut an emoji in half", () => {
  const passage = getPassage(`${"🙂".repeat(99)}.heron${"🙂".repeat(99)}`, "heron");
  expect(passage).toMatch(/^…🙂+\.heron🙂+…$/u);
});
