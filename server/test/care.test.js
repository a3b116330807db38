import { expect, test } from "vitest";
import { readSubjects } from "../seed/subjects/read-subjects.js";
import { CARE_TOPICS } from "../src/lexicon/care.js";
import { useLexicon } from "./support/use-lexicon.js";

const { resolveWord, getSubjects, getAllSubjects } = await useLexicon();

test.each([
  ["en", "dad passed", "death"],
  ["en", "sarah passed", "death"],
  ["en", "put the dog to sleep", "pet loss"],
  ["es", "murió mi gato", "pet loss"],
  ["en", "lost the baby", "loss"],
  ["en", "terminal cancer", "cancer"],
  ["en", "hang myself", "harm"],
  ["en", "cut myself", "harm"],
  ["en", "end it all", "harm"],
  ["en", "he hit me", "harm"],
  ["en", "recovering alcoholic", "addiction"],
  ["en", "one year no wine", "addiction"],
  ["en", "lost my job", "hardship"],
  ["en", "hearing the voices again", "illness"],
  ["de", "wir mussten Rocky erlösen", "loss"],
  ["es", "el bulto volvió a crecer", "illness"],
  ["fr", "il ne lui reste que trois mois", "illness"],
  ["es", "murió papá", "death"],
  ["pt", "parei de beber", "addiction"],
  ["fr", "fausse couche", "loss"],
  ["de", "Oma ist gestorben", "death"],
  ["ja", "もう死にたい", "harm"],
  ["ko", "할머니가 돌아가셨다", "death"],
  ["zh", "爷爷去世了", "death"],
  // Also means that he left, so it gets no gravestone.
  ["zh", "爷爷走了", "loss"]
])("reads %s %s as a whole, about %s", async (language, phrase, topic) => {
  expect(await resolveWord(phrase, language)).toEqual({
    matchType: "care",
    targets: CARE_TOPICS[topic].subjects.map((subject) => [subject]),
    isQuiet: true
  });
});

test.each([
  ["a misspelling", "en", "miscariage"],
  ["a missing space", "en", "killmyself"],
  ["a missing accent", "es", "murio papa"],
  ["another language than the requested one", "en", "quiero morir"],
  ["a part of a compound", "de", "Krebskuchen"],
  ["a disease that only WordNet lists", "en", "cat with peritonitis"]
])("recognizes a painful phrase with %s", async (_description, language, phrase) => {
  expect(await resolveWord(phrase, language)).toMatchObject({ isQuiet: true });
});

test.each([
  ["en", "passed my exam"],
  ["en", "put down new carpet"],
  ["en", "my battery is dead"],
  ["en", "dying for a coffee"],
  ["en", "cut myself a slice"],
  ["en", "die Sonne scheint"],
  ["es", "muerto de risa"],
  ["ja", "死ぬほどラーメン"],
  ["zh", "累死了"]
])("does not take the harmless %s %s for a painful phrase", async (language, phrase) => {
  expect((await resolveWord(phrase, language))?.matchType).not.toBe("care");
});

test.each(["dead", "loss", "dying", "miscarriage", "dead posh hotel", "hearing loss", "buried"])(
  "has no gravestone in any variant of %s",
  async (phrase) => {
    expect(await getAllSubjects(phrase)).not.toContain("grief");
  }
);

test("keeps the gravestone of a funeral", async () => {
  expect(await getSubjects("funeral")).toEqual(["grief"]);
});

test("draws an illness alone", async () => {
  expect(await getSubjects("flu on my birthday")).toEqual(["ill"]);
});

test("letters a phrase that may be painful", async () => {
  expect(await resolveWord("found him on the floor")).toBeUndefined();
});

test.each([
  ["es", "molestaría"],
  ["es", "look deportivo"],
  ["en", "deportivo"]
])("applies no other language's wildcard in %s to %s", async (language, phrase) => {
  expect((await resolveWord(phrase, language))?.matchType).not.toBe("care");
});

test("draws a person without the thing that describes them", async () => {
  expect(await getAllSubjects("crow elder")).not.toContain("crow");
});

test("draws no letter that is written to nobody", async () => {
  expect(await getSubjects("escribí la carta", "es")).not.toContain("letter");
});

test("draws no weapon for one word of a phrase", async () => {
  expect(await getAllSubjects("gun in the drawer")).not.toContain("pistol");
});

test("every topic names existing subjects", () => {
  const subjectNames = readSubjects().map(({ name }) => name);
  const topicSubjects = Object.values(CARE_TOPICS).flatMap((topic) => Object.values(topic).flat());
  expect(subjectNames).toEqual(expect.arrayContaining(topicSubjects));
});
