import { detectLanguages } from "./detectLanguages";
import { getLabelsByKey } from "./findCompletions";
import { getSketchableTable } from "./findSketchableWord";
import { getIndexSteps, getLanguageIndex } from "./languageIndex";
import { getEntryKeys } from "./learnedSketches";
import { getPainModel } from "./painModel";
import { suggestSketchIds } from "./suggestSketchIds";

/** Fills, in steps, the caches that the first keystroke needs for suggestSketchIds' `context`. */
export function* prepareSuggestions(context) {
  const { language, ownSketches, recentEntries } = context;
  yield* getIndexSteps(language);
  yield getPainModel(language);
  yield getLabelsByKey(language);
  yield getSketchableTable(language);
  for (const { label } of ownSketches) yield getLanguageIndex(language).readWords(label ?? "");
  for (const entry of recentEntries) {
    for (const lineLanguage of detectLanguages(entry.text, language)) {
      yield* getIndexSteps(lineLanguage);
    }
    yield getEntryKeys(entry, language);
  }
  suggestSketchIds("", context);
}
