import { Dependencies, Injectable } from "@nestjs/common";
import { composeSubjects } from "./compose-subjects.js";
import { DrawingsRepository } from "./drawings.repository.js";

@Injectable()
@Dependencies(DrawingsRepository)
export class SubjectsService {
  #drawingsRepository;

  constructor(drawingsRepository) {
    this.#drawingsRepository = drawingsRepository;
  }

  /**
   * Returns the polylines of one subject, or of a main and a secondary subject in one composition.
   * `drawingIndex` selects each subject's drawing, and an odd index mirrors the layout.
   */
  async createPicture(subjectNames, { drawingIndex, isStacked }) {
    const [main, secondary] = await Promise.all(
      subjectNames.map(async (name) => ({
        name,
        polylines: await this.#drawingsRepository.getDrawing(name, drawingIndex)
      }))
    );
    if (!secondary) return main.polylines;
    return composeSubjects(main, secondary, { isStacked, isMirrored: drawingIndex % 2 === 1 });
  }
}
