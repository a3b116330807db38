import { createLettering } from "../lettering/create-lettering.js";
import { MatchType } from "../lexicon/match-type.js";
import { resolveWord } from "../lexicon/resolve-word.js";
import { drawSketch } from "../pencil/draw-sketch.js";
import { composeSubjects } from "./compose-subjects.js";

export class SketchService {
  #repository;

  constructor(repository) {
    this.#repository = repository;
  }

  /**
   * Sketches `word`. The result is the same for the same arguments and seeded data.
   *
   * @returns {Promise<{matchType: string, subjects: string[], svgPath?: string}>} `svgPath` is
   *   absent when `matchType` is "rejected" or "not_found".
   */
  async createSketch(word, variant) {
    const match = await resolveWord(word, this.#repository);
    const {
      matchType,
      subjects = [],
      polylines
    } = match ? await this.#createPicture(match, variant) : this.#createFallback(word, variant);
    const svgPath = polylines && drawSketch(polylines, `${word}#${variant}`);
    return { matchType, subjects, svgPath };
  }

  /** Successive variants cycle through the targets; each new cycle uses the next drawings. */
  async #createPicture({ matchType, targets, isStacked }, variant) {
    if (matchType === MatchType.REJECTED) return { matchType };
    const subjects = targets[variant % targets.length];
    const cycleIndex = Math.floor(variant / targets.length);
    const [main, secondary] = await Promise.all(
      subjects.map(async (name) => ({
        name,
        polylines: await this.#repository.getDrawing(name, cycleIndex)
      }))
    );
    const polylines = secondary
      ? composeSubjects(main, secondary, { isStacked, isMirrored: cycleIndex % 2 === 1 })
      : main.polylines;
    return { matchType, subjects, polylines };
  }

  #createFallback(word, variant) {
    const polylines = createLettering(word, variant);
    return { matchType: polylines ? MatchType.LETTERING : MatchType.NOT_FOUND, polylines };
  }
}
