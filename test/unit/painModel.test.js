import { trainPainModel } from "../../scripts/training/trainPainModel";
import { matchLine } from "../../utils/suggestion/matchLine";
import { listPainFeatures } from "../../utils/suggestion/painFeatures";
import { getPainLevel } from "../../utils/suggestion/painModel";

const listFeatures = (text, language = "en") => [...listPainFeatures(matchLine(text, language))];

describe("the features of a line", () => {
  it("include stems and their pairs", () => {
    expect(listFeatures("Keep replaying")).toEqual(
      expect.arrayContaining(["replay", "keep_replay"])
    );
  });

  it("are single characters in text without spaces", () => {
    expect(listFeatures("眠れない", "ja")).toEqual(expect.arrayContaining(["眠", "眠_れ"]));
  });

  it("omit a festive word", () => {
    expect(listFeatures("Another birthday").join(" ")).not.toContain("birthd");
  });

  it("omit an identity", () => {
    expect(listFeatures("My Muslim neighbour").join(" ")).not.toContain("muslim");
  });

  it("omit the words of a harmless term", () => {
    expect(listFeatures("My phone died")).not.toContain("died");
  });
});

describe.each([
  ["en", "I can't stop thinking about what he did to me", "Pancakes with the kids"],
  ["es", "No dejo de pensar en lo que me hizo", "Tortitas con los niños"],
  ["pt", "Não paro de pensar no que ele fez comigo", "Panquecas com as crianças"],
  ["fr", "Je n'arrête pas de penser à ce qu'il m'a fait", "Crêpes au chocolat ce matin"],
  ["de", "Ich muss ständig daran denken, was er mir angetan hat", "Pfannkuchen zum Frühstück"],
  ["ja", "あの人にされたことが頭から離れない", "朝ごはんはパンケーキ"],
  ["ko", "그 사람이 나한테 한 짓이 잊히지 않는다", "아침에 팬케이크 먹었다"],
  ["zh", "忘不了他对我做过的事", "早餐吃了松饼"]
])("the trained model of %s", (language, painfulText, ordinaryText) => {
  const getLevel = (text) => getPainLevel(matchLine(text, language));

  it("doubts a painful line without a keyword", () => {
    expect(["possible", "likely", "certain"]).toContain(getLevel(painfulText));
  });

  it("finds a breakfast ordinary", () => {
    expect(getLevel(ordinaryText)).toBe("none");
  });
});

describe("trainPainModel", () => {
  const examples = Array.from({ length: 200 }, (_, index) => ({
    features: new Set([index % 2 === 0 ? "hospice" : "picnic", `word${index}`]),
    isPainful: index % 2 === 0,
    hash: index,
    isMeasured: true
  }));
  const options = { featureCount: 2, ordinarySharesByLevel: { likely: 0.1 } };

  it("keeps the informative features, the painful one first", () => {
    const { groups } = trainPainModel(examples, options).model;
    expect(groups.map(({ features }) => features)).toEqual(["hospice", "picnic"]);
  });

  it("scores an example without having seen it", () => {
    const uniqueExamples = examples.map((example, index) => ({
      ...example,
      features: new Set([`word${index}`])
    }));
    const { scoredExamples } = trainPainModel(uniqueExamples, { ...options, featureCount: 200 });
    expect(new Set(scoredExamples.map(({ score }) => score))).toEqual(new Set([0]));
  });
});
