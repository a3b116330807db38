import { FLOATING_SUBJECTS } from "./layout-roles.js";

const MIN_VARIANT_COUNT = 4;

/** Subject names. Each list has enough entries for three variants after two are excluded. */
export const COMPANIONS = {
  everyday: ["sparkles", "sun", "moon", "cloud", "bird"],
  // A second sky subject would change the weather that the picture shows.
  sky: ["sparkles", "bird", "leaf", "butterfly", "feather"],
  quiet: ["herb", "feather", "leaf", "fern", "lavender"]
};

/**
 * @typedef {object} Variant
 * @property {{name: string, drawing: object}[]} parts The main subject and an optional second one.
 * @property {boolean} isMirrored
 * @property {number} paletteIndex Selects one of the `colors` of each fill, wrapping around.
 * @property {string} [companionName]
 */

function listCompanions(subjects, isQuiet) {
  const names = subjects.map(({ name }) => name);
  const isSky = names.some((name) => FLOATING_SUBJECTS.has(name));
  const kind = isQuiet ? "quiet" : isSky ? "sky" : "everyday";
  return COMPANIONS[kind].filter((name) => !names.includes(name));
}

/** Returns the best drawings of every target, then the second-best ones, and so on. */
function listPartSets(targets) {
  return targets
    .flatMap((subjects) => {
      const drawingCount = Math.max(...subjects.map(({ drawings }) => drawings.length));
      return Array.from({ length: drawingCount }, (_, rank) => ({
        rank,
        parts: subjects.map(({ name, drawings }) => ({
          name,
          drawing: drawings[rank] ?? drawings[0]
        }))
      }));
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ parts }) => parts);
}

/** Each `index` below MIN_VARIANT_COUNT gives a visibly different style. 0 is the plain one. */
function getStyle(parts, index, { isStacked, isQuiet }) {
  const isSideBySide = parts.length > 1 && !isStacked;
  const canMirror = isSideBySide || parts.some(({ drawing }) => drawing.isMirrorable);
  const fills = parts.flatMap(({ drawing }) => drawing.fills);
  const soloStyleCount = Math.max(canMirror ? 2 : 1, ...fills.map(({ colors }) => colors.length));
  return {
    isMirrored: canMirror && index % 2 === 1,
    paletteIndex: index,
    companionName:
      index < soloStyleCount ? undefined : listCompanions(parts, isQuiet)[index - soloStyleCount]
  };
}

/**
 * Lists the different pictures of a word: every drawing of every target, and then as many
 * mirrored, recolored or accompanied repeats as MIN_VARIANT_COUNT needs.
 *
 * @param {object[][]} targets Alternatives, best first, each of one or two subjects table rows.
 * @param {{isStacked?: boolean, isQuiet?: boolean}} options
 * @returns {Variant[]}
 */
export function listVariants(targets, options) {
  const isQuiet = options.isQuiet || targets.flat().some((subject) => subject.isQuiet);
  const partSets = listPartSets(targets);
  return Array.from({ length: Math.max(MIN_VARIANT_COUNT, partSets.length) }, (_, index) => {
    const parts = partSets[index % partSets.length];
    const styleIndex = Math.floor(index / partSets.length);
    return { parts, ...getStyle(parts, styleIndex, { isStacked: options.isStacked, isQuiet }) };
  });
}
