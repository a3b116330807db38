import { afterAll, inject } from "vitest";
import { LexiconModule } from "../../src/lexicon/lexicon.module.js";
import { LexiconRepository } from "../../src/lexicon/lexicon.repository.js";
import { LexiconService } from "../../src/lexicon/lexicon.service.js";
import { createTestingModule } from "./create-testing-module.js";

/** Opens the seeded lexicon until the end of the test file. */
export async function useLexicon() {
  const testingModule = await createTestingModule(LexiconModule, inject("databaseUrl"));
  afterAll(() => testingModule.close());
  const resolveWord = (word, language) =>
    testingModule.get(LexiconService).resolveWord(word, language);
  return {
    repository: testingModule.get(LexiconRepository),
    resolveWord,
    /** Returns the subjects of the first variant. */
    getSubjects: async (word, language) => (await resolveWord(word, language))?.targets?.[0] ?? [],
    /** Returns the subjects of all variants. */
    getAllSubjects: async (word, language) =>
      (await resolveWord(word, language))?.targets?.flat() ?? []
  };
}
