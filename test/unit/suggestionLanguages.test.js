import * as fc from "fast-check";
import libraryItems from "../../assets/library.json";
import { LANGUAGES } from "../../constants/languages";
import { listDrawingTerms } from "../../utils/search/drawingTerms";
import { analyzeLine } from "../../utils/suggestion/analyzeLine";
import { getGrammar } from "../../utils/suggestion/grammar";
import { suggestSlugs } from "../../utils/suggestion/rankDrawings";
import { listWordForms } from "../../utils/suggestion/wordForms";

function testSuggestions(cases) {
  it.each(cases)("in %s, %s suggests %s", (language, text, expectedSlug) => {
    expect(suggestSlugs(text, language).slice(0, 4)).toContain(expectedSlug);
  });
}

function testExclusions(cases) {
  it.each(cases)("in %s, %s does not suggest %s", (language, text, unexpectedSlug) => {
    expect(suggestSlugs(text, language)).not.toContain(unexpectedSlug);
  });
}

describe("inflection", () => {
  it.each([
    ["es", "llovió", "llover"],
    ["es", "perritos", "perro"],
    ["es", "jugué", "jugar"],
    ["es", "canciones", "canción"],
    ["pt", "pães", "pão"],
    ["pt", "dancei", "dançar"],
    ["fr", "gâteaux", "gâteau"],
    ["fr", "couru", "courir"],
    ["fr", "heureuse", "heureux"],
    ["de", "geregnet", "regnen"],
    ["de", "eingekauft", "einkaufen"],
    ["de", "gewandert", "wandern"],
    ["ko", "고양이랑", "고양이"],
    ["ko", "바다에서는", "바다"],
    ["ko", "산책했어요", "산책"],
    ["ko", "먹었는데", "먹다"],
    ["ko", "달렸다", "달리다"],
    ["ko", "걸었다", "걷다"],
    ["ko", "추웠다", "춥다"],
    ["ko", "아파서", "아프다"],
    ["ko", "봤어요", "보다"],
    ["ko", "불렀다", "부르다"],
    ["ko", "만든", "만들다"],
    ["ko", "잤음", "자다"]
  ])("in %s, %s has the base form %s", (language, word, expectedForm) => {
    expect(listWordForms(word.normalize("NFD"), getGrammar(language))).toContain(
      expectedForm.normalize("NFD")
    );
  });

  testSuggestions([
    ["ja", "川沿いを走った", "running"],
    ["ja", "少し走りました", "running"],
    ["ja", "とても嬉しかった", "smile"]
  ]);
});

describe("spelling", () => {
  testSuggestions([
    ["es", "un cafe.", "coffee"],
    ["de", "GLÜCKLICH", "smile"],
    ["ja", "ネコがいた", "cat"],
    ["ja", "こーひーを飲んだ", "coffee"],
    ["ja", "ｺｰﾋｰ", "coffee"]
  ]);
});

describe("compounds", () => {
  testSuggestions([
    ["de", "Hundestrand", "dog"],
    ["de", "Hundestrand", "beach"],
    ["de", "Stachelbeerkuchen", "cake"],
    ["de", "Ich räume endlich alles auf", "broom"],
    ["ja", "ピスタチオケーキ", "cake"],
    ["ko", "고양이카페에 갔다", "cat"],
    ["ko", "비왔다", "rain"]
  ]);
});

describe("text without spaces", () => {
  testSuggestions([
    ["zh", "今天和妈妈去海边了", "beach"],
    ["zh", "跑了一会儿步", "running"]
  ]);
  testExclusions([
    ["zh", "看了熊猫", "cat"],
    ["ja", "パンダを見た", "bread"]
  ]);
});

describe("negation", () => {
  const negatedLines = [
    ["es", "No estoy muy feliz"],
    ["pt", "Não estou feliz"],
    ["fr", "Je ne suis pas heureuse"],
    ["de", "Ich bin nicht glücklich"],
    ["de", "Glücklich bin ich nicht"],
    ["ja", "嬉しくなかった"],
    ["ja", "幸せじゃない"],
    ["ko", "행복하지 않았다"],
    ["ko", "안 행복해"],
    ["zh", "今天不太高兴"]
  ];
  testExclusions(negatedLines.map((line) => [...line, "smile"]));
  testSuggestions(negatedLines.map((line) => [...line, "sad"]));
  testSuggestions([
    ["es", "No llovió y estoy feliz", "smile"],
    ["zh", "没去但开心", "smile"]
  ]);
});

describe("language detection", () => {
  it.each([
    ["en", "die Sonne scheint", "de"],
    ["en", "Fui a la playa con mi perro", "es"],
    ["es", "Fui à praia com meu cachorro", "pt"],
    ["en", "Du pain et du vin", "fr"],
    ["de", "Walked the dog", "en"],
    ["en", "Las Vegas trip", "en"],
    ["en", "Had 김치 with my mum", "en"],
    ["fr", "pain", "fr"],
    ["en", "강아지", "ko"],
    ["en", "犬と走った", "ja"],
    ["ja", "快晴", "ja"],
    ["ja", "我们去海边", "zh"],
    ["ko", "rainy walk", "en"]
  ])("in the %s app, reads %s as %s", (appLanguage, text, expectedLanguage) => {
    expect(analyzeLine(text, appLanguage).language).toBe(expectedLanguage);
  });

  it.each([
    ["Ich war mit dem Hund", "de"],
    ["De", "en"]
  ])("in the English app, %s loads only the data of %s", (text, expectedLanguage) => {
    jest.isolateModules(() => {
      const loadWordData = jest.spyOn(require("../../locales/wordData"), "loadWordData");
      require("../../utils/suggestion/rankDrawings").suggestSlugs(text, "en");
      const languages = loadWordData.mock.calls
        .filter(([, fileName]) => fileName !== "functionWords")
        .map(([language]) => language);
      expect(new Set(languages)).toEqual(new Set([expectedLanguage]));
    });
  });
});

test.each(LANGUAGES)("any text in %s gives distinct library slugs", (language) => {
  const librarySlugs = libraryItems.map(({ slug }) => slug);
  const word = fc.oneof(
    fc.constantFrom(...librarySlugs.flatMap((slug) => listDrawingTerms(slug, language))),
    fc.string({ unit: "binary" })
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const slugs = suggestSlugs(words.join(" "), language);
      expect(librarySlugs.filter((slug) => slugs.includes(slug))).toHaveLength(slugs.length);
    }),
    { seed: 1, numRuns: 50 }
  );
});
