import { Dependencies, Injectable } from "@nestjs/common";
import { LetteringService } from "../lettering/lettering.service.js";
import { LexiconService } from "../lexicon/lexicon.service.js";
import { MatchType } from "../lexicon/match-type.js";
import { PencilService } from "../pencil/pencil.service.js";
import { SubjectsService } from "../subjects/subjects.service.js";

@Injectable()
@Dependencies(LexiconService, SubjectsService, LetteringService, PencilService)
export class SketchService {
  #lexiconService;
  #subjectsService;
  #letteringService;
  #pencilService;

  constructor(lexiconService, subjectsService, letteringService, pencilService) {
    this.#lexiconService = lexiconService;
    this.#subjectsService = subjectsService;
    this.#letteringService = letteringService;
    this.#pencilService = pencilService;
  }

  /**
   * Sketches `word`, read in `language` first.
   * The result is the same for the same arguments and seeded data.
   *
   * @returns {Promise<{matchType: string, subjects: string[]}>} It also has `svgPath`, `fills` and
   *   `variantCount`, unless `matchType` is "rejected" or "not_found".
   */
  async createSketch(word, variant, language) {
    const match = await this.#lexiconService.resolveWord(word, language);
    if (match?.matchType === MatchType.REJECTED)
      return { matchType: MatchType.REJECTED, subjects: [] };

    const result = match
      ? await this.#subjectsService.createPicture(match, variant)
      : await this.#letteringService.createLettering(word, variant, language);
    if (!result) return { matchType: MatchType.NOT_FOUND, subjects: [] };

    const { subjects = [], picture, variantCount } = result;
    const sketch = this.#pencilService.drawSketch(picture, `${word}#${variant}`);
    return {
      matchType: match?.matchType ?? MatchType.LETTERING,
      subjects,
      ...sketch,
      variantCount
    };
  }
}
