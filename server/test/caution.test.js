import { expect, test, vi } from "vitest";
import { PainLevel, PainModel } from "../src/lexicon/pain-model.js";
import { useLexicon } from "./support/use-lexicon.js";

const { resolveWord, getSubjects, getAllSubjects } = await useLexicon();

// At this level the cautions alone decide. pain-model.test.js covers the other levels.
vi.spyOn(PainModel.prototype, "getLevel").mockReturnValue(PainLevel.UNSURE);

test.each([
  ["a negative word", "en", "pizza cancelled"],
  ["a negative word and a mundane thing of a person", "en", "mum's stolen bike"],
  ["a sentence and an unknown word", "en", "I qzxv the dog"],
  ["a sentence of several subjects and a warning word", "en", "I spilled soup on the cat"],
  ["a sentence of several subjects and an abstract word", "en", "I sued the bakery"],
  ["a sentence and a thing that sleeps", "en", "pizza is asleep"],
  ["a sentence and a means of harm", "en", "I have a rope"],
  ["a qualifier, an abstract word and several subjects", "en", "hearing footsteps again"],
  ["a sentence of several subjects and a qualifier", "en", "I baked bread in a tent again"],
  ["an occasion and a qualifier", "en", "birthday again"],
  ["a drink and a habit word", "en", "beer at work"],
  ["a drink and an unknown word", "en", "qzxv vodka"],
  ["a drink and a negator", "en", "wine, not soup"],
  ["a drink and a trailing negator", "ja", "ケーキないビール"],
  ["a drink and a relative who is not company", "en", "mum's wine"],
  ["a joke and a warning word", "en", "scared clown"],
  ["a joke and the translation of a negative word", "es", "payaso celoso"],
  ["an occasion and a verb in the past tense", "en", "shelved the wedding"],
  ["a ring and a word without a picture", "en", "bricked the ring"],
  ["a means of harm and an abstract word", "en", "rope decision"],
  ["a word of failure", "es", "fiesta cancelada"],
  ["a word of parting", "es", "adiós, Canela"],
  ["an insult", "en", "they called me a teapot"],
  ["more words of another language", "es", "no puedo estar viva"],
  ["a crib and a verb", "de", "Wiege verschenken"]
])("letters a phrase with %s", async (_description, language, phrase) => {
  expect(await resolveWord(phrase, language)).toBeUndefined();
});

test.each([
  ["a negative word and a quiet picture", "en", "sad and rejected", "sad"],
  ["a negative word and a mundane thing", "en", "lost my phone", "smartphone"],
  ["a sentence of one subject and a warning word", "en", "I am thinking", "thinking"],
  ["a sentence of concrete and ordinary words", "en", "I baked bread", "bread"],
  ["a sentence and a pet that sleeps", "en", "my cat is sleeping", "cat"],
  ["a sentence of affection for one subject", "en", "I love thinking", "thinking"],
  ["an unknown word after a connector", "en", "wine with Zyxwa", "wine"],
  ["an ordinary word without a picture", "en", "artisanal beer", "beer"],
  ["an ordinary word that the lexicon lacks", "pt", "cerveja artesanal", "beer"],
  ["a habit word and no harmful subject", "en", "cake at work", "cake"],
  ["an ordinary word with a warning picture", "en", "I found a coin in the street", "coin"],
  ["a sociable word", "en", "beer after work", "beer"],
  ["a word for a person", "en", "cake for the audience", "cake"],
  ["a relative who is company", "en", "wine with mum", "wine"],
  ["a name", "en", "Anna's birthday party", "party"],
  ["a pleasant word", "en", "baby's first smile", "baby"],
  ["a sender", "en", "letter from grandma", "letter"],
  ["concrete words", "en", "old stone bridge", "bridge"],
  ["an ordinary word", "es", "cerveza fría", "beer"],
  ["company", "zh", "和朋友喝啤酒", "beer"]
])(
  "keeps the picture of a phrase with %s",
  async (_description, language, phrase, expectedSubject) => {
    expect(await getSubjects(phrase, language)).toContain(expectedSubject);
  }
);

test("applies a caution to a misspelled word", async () => {
  expect(await getAllSubjects("wine aggain")).not.toContain("wine");
});

test("letters a phrase whose main subject is withheld, although it has another", async () => {
  expect(await resolveWord("qzxv christmas")).toBeUndefined();
});
