// Usage: npm run --silent train -- LANGUAGE [--misses]
// Trains the app's and the word service's pain models of LANGUAGE on training/LANGUAGE/, and prints
// the share of the painful examples that each level catches. See docs/pain-model.md.
import { writeFileSync } from "node:fs";
import { parseLanguageArguments } from "./suggestions/commandLine.mjs";
import { appTarget } from "./training/appTarget.js";
import { readExamples } from "./training/readExamples.js";
import { serverTarget } from "./training/serverTarget.js";
import { trainPainModel } from "./training/trainPainModel.js";

function computeRecalls(scoredExamples, { levels }) {
  const scores = scoredExamples.filter(({ isPainful }) => isPainful).map(({ score }) => score);
  return Object.fromEntries(
    levels.map(({ name, minScore }) => {
      const caughtCount = scores.filter((score) => score >= minScore).length;
      return [name, `${Math.round((100 * caughtCount) / scores.length)}%`];
    })
  );
}

/** Prints the painful examples below the level "possible" and the ordinary ones from "likely". */
function printMisses(scoredExamples, { levels }, targetName) {
  const getMinScore = (levelName) => levels.find(({ name }) => name === levelName).minScore;
  for (const { text, isPainful, score } of scoredExamples) {
    const isMiss = isPainful ? score < getMinScore("possible") : score >= getMinScore("likely");
    if (isMiss) console.log([targetName, isPainful ? "painful" : "ordinary", text].join("\t"));
  }
}

const { language, options } = parseLanguageArguments("train -- LANGUAGE [--misses]", {
  options: { misses: { type: "boolean" } }
});

const examples = readExamples(language);
const summary = {};
for (const target of [appTarget, serverTarget]) {
  const preparedExamples = await target.prepareExamples(examples, language);
  const { model, scoredExamples } = trainPainModel(preparedExamples, target);
  const modelUrl = new URL(`../${target.getModelPath(language)}`, import.meta.url);
  writeFileSync(modelUrl, `${JSON.stringify(model, null, 2)}\n`);
  summary[target.name] = computeRecalls(scoredExamples, model);
  if (options.misses) printMisses(scoredExamples, model, target.name);
}
console.table(summary);
