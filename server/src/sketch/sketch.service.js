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
   * Sketches `word`. The result is the same for the same arguments and seeded data.
   *
   * @returns {Promise<{matchType: string, subjects: string[], svgPath?: string}>} `svgPath` is
   *   absent when `matchType` is "rejected" or "not_found".
   */
  async createSketch(word, variant) {
    const match = await this.#lexiconService.resolveWord(word);
    if (match?.matchType === MatchType.REJECTED)
      return { matchType: MatchType.REJECTED, subjects: [] };

    const { matchType, subjects, polylines } = match
      ? await this.#createPicture(match, variant)
      : this.#createLettering(word, variant);
    if (!polylines) return { matchType: MatchType.NOT_FOUND, subjects: [] };

    const svgPath = this.#pencilService.drawSketch(polylines, `${word}#${variant}`);
    return { matchType, subjects, svgPath };
  }

  /** Successive variants cycle through the targets; each new cycle uses the next drawings. */
  async #createPicture({ matchType, targets, isStacked }, variant) {
    const subjects = targets[variant % targets.length];
    const drawingIndex = Math.floor(variant / targets.length);
    const polylines = await this.#subjectsService.createPicture(subjects, {
      drawingIndex,
      isStacked
    });
    return { matchType, subjects, polylines };
  }

  #createLettering(word, variant) {
    const polylines = this.#letteringService.createLettering(word, variant);
    return { matchType: MatchType.LETTERING, subjects: [], polylines };
  }
}
