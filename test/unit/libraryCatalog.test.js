import libraryItems from "../../assets/library.json";

describe.each([
  ["has 8 to 25 tags", ({ tags }) => tags.length >= 8 && tags.length <= 25],
  ["repeats no name or tag", ({ name, tags }) => new Set([name, ...tags]).size === tags.length + 1],
  [
    "has a lower-case name and tags",
    ({ name, tags }) => [name, ...tags].every((term) => term === term.toLowerCase())
  ]
])("every library item", (description, isValid) => {
  it(description, () => {
    expect(libraryItems.filter((item) => !isValid(item)).map(({ slug }) => slug)).toEqual([]);
  });
});
