import { splitNote } from "../../utils/day/splitNote";

test("a blank line starts a paragraph, and a single line break does not", () => {
  expect(splitNote("One\ntwo\n\nThree")).toEqual(["One\ntwo", "Three"]);
});

describe.each([
  ["words", Array(20000).fill("word").join(" "), " "],
  ["text without spaces", "雨🙂".repeat(20000), ""]
])("a long paragraph of %s", (_name, note, separator) => {
  test("loses nothing", () => {
    expect(splitNote(note).join(separator)).toBe(note);
  });

  test("has no part over 1,500 characters", () => {
    expect(splitNote(note).filter((part) => [...part].length > 1500)).toEqual([]);
  });
});
