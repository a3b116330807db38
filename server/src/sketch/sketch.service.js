import { Dependencies, Injectable } from "@nestjs/common";
import { LetteringService } from "../lettering/lettering.service.js";
import { LexiconService } from "../lexicon/lexicon.service.js";
import { MatchType } from "../lexicon/match-type.js";
import { PencilService } from "../pencil/pencil.service.js";
import { SubjectsService } from "../subjects/subjects.service.js";

// Two fonts with three ornaments each.
const LETTERING_VARIANT_COUNT = 6;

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
   * Sketches `word`. The result is the same for the same arguments and seeded data.
   *
   * @returns {Promise<{matchType: string, subjects: string[]}>} It also has `svgPath`, `fills` and
   *   `variantCount`, unless `matchType` is "rejected" or "not_found".
   */
  async createSketch(word, variant) {
    const match = await this.#lexiconService.resolveWord(word);
    if (match?.matchType === MatchType.REJECTED)
      return { matchType: MatchType.REJECTED, subjects: [] };

    const { subjects, picture, variantCount } = match
      ? await this.#subjectsService.createPicture(match, variant)
      : this.#createLettering(word, variant);
    if (!picture) return { matchType: MatchType.NOT_FOUND, subjects: [] };

    const sketch = this.#pencilService.drawSketch(picture, `${word}#${variant}`);
    return {
      matchType: match?.matchType ?? MatchType.LETTERING,
      subjects,
      ...sketch,
      variantCount
    };
  }

  #createLettering(word, variant) {
    const polylines = this.#letteringService.createLettering(word, variant);
    const picture = polylines && { polylines, fills: [] };
    return { subjects: [], picture, variantCount: LETTERING_VARIANT_COUNT };
  }
}
