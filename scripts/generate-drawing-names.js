// Writes locales/<tag>/drawingNames.json, so that Month can name drawings without a vocabulary.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "../constants/languages";
import { listItemTerms } from "../utils/search/drawingTerms";
import { libraryItems } from "../utils/sketch/library";

for (const language of LANGUAGES) {
  const namesBySlug = Object.fromEntries(
    libraryItems.map((item) => [item.slug, listItemTerms(item, language)[0] ?? item.name])
  );
  const filePath = path.join(__dirname, "../locales", language, "drawingNames.json");
  writeFileSync(filePath, `${JSON.stringify(namesBySlug, null, 2)}\n`);
}
