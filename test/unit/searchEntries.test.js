import { createDateFormat } from "../../utils/dates/dateFormat";
import { matchNote } from "../../utils/search/matchNote";
import { listQueryTerms } from "../../utils/search/queryTerms";
import {
  createSearchIndex,
  insertMonthHeadings,
  searchEntries
} from "../../utils/search/searchEntries";
import { createEntry } from "../support/diaryFixtures";

function listRecords(entries, query, language = "en") {
  const dateFormat = createDateFormat({ languageTag: language, firstWeekday: 0 });
  const terms = listQueryTerms(query, language);
  const noteMatches = new Map(
    entries.map(({ date, note }) => [date, matchNote(note ?? "", terms)])
  );
  return searchEntries(createSearchIndex(entries, { language, dateFormat }), terms, noteMatches);
}

function isMatch(query, fields, language) {
  const entry = { ...createEntry("2026-03-05", "-", "unnamed-sketch"), ...fields };
  return listRecords([entry], query, language).length === 1;
}

test("an empty query lists every entry, newest first, under month headings", () => {
  const entries = ["2026-01-05", "2026-01-20", "2026-03-01"].map((date) => createEntry(date));
  const { rows } = insertMonthHeadings(listRecords(entries, "  "));
  expect(rows.map((row) => row.key)).toEqual([
    "2026-03",
    "2026-03-01",
    "2026-01",
    "2026-01-20",
    "2026-01-05"
  ]);
});

test.each([
  ["en", "walk rainy", "Rainy walk"],
  ["en", "rain", "Rainy walk"],
  ["en", "CAFE", "At the café"],
  ["en", "(10", "Long walk (10 km)"],
  ["en", "didnt", "I didn’t mind"],
  ["en", "didn't", "I didnt mind"],
  ["en", "ice-cream", "Ice cream for lunch"],
  ["en", "ice cream", "Ice-cream for lunch"],
  ["en", "cats", "The cat slept"],
  ["en", '"long walk"', "A long walk home"],
  ["en", "“long walk”", "A long walk home"],
  ["en", "usj", "今日はＵＳＪに行った"],
  ["en", "🌧️", "Soaked🌧️"],
  ["en", "ฝน", "วันนี้ฝนตก"],
  ["es", "perros", "Paseo con el perro"],
  ["pt", "pao", "Pão de queijo"],
  ["fr", "ete", "C’est l’été"],
  ["fr", "l'été", "C’est l’été"],
  ["de", "strasse", "Auf der Straße"],
  ["de", "Hunde", "Mit dem Hund raus"],
  ["ja", "散歩", "犬と散歩した"],
  ["ja", "ねこ", "ネコと昼寝"],
  ["ko", "친구", "친구랑 저녁"],
  ["ko", "친구와", "친구랑 저녁"],
  ["ko", "비가", "비 오는 날"],
  ["ko", "찌개", "김치찌개를 먹었다"],
  ["zh", "火锅", "和朋友吃火锅了"]
])("in %s, %s finds the line %s", (language, query, text) => {
  expect(isMatch(query, { text }, language)).toBe(true);
});

test.each([
  ["en", "rain", "Missed the train"],
  ["en", "ill", "Still here"],
  ["en", "cats", "A good catch"],
  ["en", "evening", "Not even close"],
  ["en", "rainy volcano", "Rainy walk"],
  ["en", '"long walk"', "A walk, not long"],
  ["en", "кот", "Скот"],
  ["ko", "비", "시험 준비"],
  ["ko", "사과", "사무실에서"]
])("in %s, %s does not find the line %s", (language, query, text) => {
  expect(isMatch(query, { text }, language)).toBe(false);
});

test.each([
  ["en", "umbrel", "umbrella"],
  ["en", "puppy", "dog"],
  ["en", "bike", "bicycle"],
  ["es", "perro", "dog"],
  ["pt", "cachorro", "dog"],
  ["fr", "chien", "dog"],
  ["de", "Hund", "dog"],
  ["ja", "犬", "dog"],
  ["ko", "강아지", "dog"],
  ["zh", "狗", "dog"]
])("in %s, %s finds the drawing %s", (language, query, slug) => {
  expect(isMatch(query, { sketchId: `lib:${slug}` }, language)).toBe(true);
});

test("a user sketch is found by its label", () => {
  expect(isMatch("heron", { sketchLabel: "heron" })).toBe(true);
});

test.each([
  ["en", "march 2026"],
  ["en", "mar 2026"],
  ["en", "2026"],
  ["es", "marzo de 2026"],
  ["pt", "março"],
  ["fr", "mars 2026"],
  ["de", "märz 2026"],
  ["ja", "2026年3月"],
  ["ja", "2026年"],
  ["ko", "2026년 3월"],
  ["zh", "三月"],
  ["zh", "3月"]
])("in %s, %s finds a day of March 2026", (language, query) => {
  expect(isMatch(query, {}, language)).toBe(true);
});

test.each(["march 2025", "mar", "marching"])("%s does not find a day of March 2026", (query) => {
  expect(isMatch(query, {})).toBe(false);
});

test("the terms of one query can match the line, the note and the month", () => {
  expect(isMatch("walk heron march", { text: "A walk", note: "We saw a heron." })).toBe(true);
});
