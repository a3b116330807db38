// Usage: npm run --silent suggest -- LANGUAGE LINE_FILE
// Prints one JSON array of slugs for each line of LINE_FILE, best first.
import { suggestSlugs } from "../utils/suggestion/rankDrawings.js";
import { parseLanguageArguments, readLines } from "./suggestions/commandLine.mjs";

const { language, paths } = parseLanguageArguments("suggest -- LANGUAGE LINE_FILE", {
  minPathCount: 1
});
for (const text of paths.flatMap(readLines))
  console.log(JSON.stringify(suggestSlugs(text, language)));
