import { Dependencies, Injectable } from "@nestjs/common";
import { toPoints } from "../pencil/geometry.js";
import { mirrorPicture } from "../pencil/picture.js";
import { addCompanion, composeSubjects } from "./compose-subjects.js";
import { DrawingsRepository } from "./drawings.repository.js";
import { listVariants } from "./list-variants.js";

function toPicture(
  { strokes, fills, isMirrorable },
  { isMirrored = false, paletteIndex = 0 } = {}
) {
  const picture = {
    polylines: strokes.map(toPoints),
    fills: fills.map(({ colors, rings }) => ({
      color: colors[paletteIndex % colors.length],
      rings: rings.map(toPoints)
    }))
  };
  return isMirrored && isMirrorable ? mirrorPicture(picture) : picture;
}

@Injectable()
@Dependencies(DrawingsRepository)
export class SubjectsService {
  #drawingsRepository;

  constructor(drawingsRepository) {
    this.#drawingsRepository = drawingsRepository;
  }

  /**
   * Creates one of the pictures of a lexicon match. `variantIndex` wraps around at `variantCount`.
   *
   * @returns {Promise<{subjects: string[], picture: object, variantCount: number}>}
   */
  async createPicture({ targets, isStacked, isQuiet }, variantIndex) {
    const targetRows = await Promise.all(targets.map((names) => this.#getSubjects(names)));
    const variants = listVariants(targetRows, { isStacked, isQuiet });
    const variant = variants[variantIndex % variants.length];
    return {
      subjects: variant.parts.map(({ name }) => name),
      picture: await this.#composeVariant(variant, isStacked),
      variantCount: variants.length
    };
  }

  #getSubjects(names) {
    return Promise.all(names.map((name) => this.#drawingsRepository.getSubject(name)));
  }

  async #composeVariant(variant, isStacked) {
    const { parts, isMirrored, companionName } = variant;
    const [main, secondary] = parts.map(({ name, drawing }) => ({
      name,
      picture: toPicture(drawing, variant)
    }));
    const picture = secondary
      ? composeSubjects(main, secondary, { isStacked, isMirrored })
      : main.picture;
    if (!companionName) return picture;

    const { drawings } = await this.#drawingsRepository.getSubject(companionName);
    // In a pair, the companion takes the side opposite the small subject.
    return addCompanion(picture, toPicture(drawings[0]), secondary ? !isMirrored : isMirrored);
  }
}
