import { MAX_WORD_LENGTH } from "../../constants/limits.js";
import { SeedRepository } from "../../server/scripts/lib/seed-repository.js";
import { analyzePhrase } from "../../server/src/lexicon/analyze-phrase.js";
import { listPainFeatures } from "../../server/src/lexicon/pain-features.js";
import { readWord } from "../../server/src/lexicon/read-word.js";

async function prepareExample(example, language, repository) {
  const reading = await readWord(example.text, language, repository);
  if (!reading || reading.isRejected) return [];
  const features = listPainFeatures(reading, analyzePhrase(reading));
  const isMeasured =
    example.text.length <= MAX_WORD_LENGTH && reading.segments.length > 1 && !reading.careTopic;
  return [{ ...example, features, isMeasured }];
}

/** The pain model of the word service. It needs the lexicon of `npm run build:seed`. */
export const serverTarget = {
  name: "server",
  featureCount: 6000,
  ordinarySharesByLevel: { certain: 0.003, likely: 0.06, possible: 0.15, unsure: 0.4 },
  getModelPath: (language) => `server/data/languages/${language}/pain-model.json`,
  async prepareExamples(examples, language) {
    const repository = new SeedRepository();
    const promises = examples.map((example) => prepareExample(example, language, repository));
    return (await Promise.all(promises)).flat();
  }
};
