import { PENCIL_NAMES } from "../../src/pencil/pencil-names.js";
import { readDirectoryRecords, splitField } from "../read-tsv.js";

export const PAPER = "paper";
export const EMPTY_FIELD = "-";
const FLAGS = ["no-mirror", "quiet"];

const BACKDROP = "backdrop";
const SOURCE_COLORS = [...PENCIL_NAMES, "silver", "skin"];
const POINT_CHAIN_PATTERN = /^-?\d+,-?\d+(>-?\d+,-?\d+)*$/;

/**
 * @typedef {object} Rule Pencils and the targets that they fill.
 * @property {string[]} colors The usual pencil, then its alternatives.
 * @property {number[][]} points Each selects the region around it.
 * @property {number[][][]} shapes Rings that are filled whatever lines cross them.
 * @property {string[]} sourceColors Colors of an OpenMoji to replace.
 * @property {boolean} hasBackdrop
 */

/**
 * @typedef {object} Coloring One line of data/colors. docs/library.md describes the format.
 * @property {string} location
 * @property {Rule[]} rules
 * @property {string} borderPathData Invisible lines that close or divide regions.
 * @property {string[]} flags
 */

function assertKnown(values, knownValues, location) {
  const unknownValue = values.find((value) => !knownValues.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`${location}: "${unknownValue}" is not one of ${knownValues.join(", ")}`);
  }
}

/** Parses "1,2>3,4" into [[1, 2], [3, 4]]. */
export function parsePointChain(text) {
  return text.split(">").map((pointText) => pointText.split(",").map(Number));
}

function parseRule(text, location) {
  const [colorText, ...targets] = splitField(text, " ");
  const colors = colorText.split("/");
  const isChain = (target) => POINT_CHAIN_PATTERN.test(target);
  const chains = targets.filter(isChain).map(parsePointChain);
  const names = targets.filter((target) => !isChain(target));
  if (colorText !== PAPER) assertKnown(colors, PENCIL_NAMES, location);
  assertKnown(names, [BACKDROP, ...SOURCE_COLORS], location);
  if (targets.length === 0) throw new Error(`${location}: "${text}" has no target`);
  return {
    colors,
    points: chains.filter((chain) => chain.length === 1).flat(),
    shapes: chains.filter((chain) => chain.length > 1),
    sourceColors: names.filter((name) => name !== BACKDROP),
    hasBackdrop: names.includes(BACKDROP)
  };
}

/** Parses the fields of one line, after its art id. Throws an error that names `location`. */
export function parseColoring(fields, location) {
  const [ruleText = "", borderPathData = "", flagText = ""] = fields.map((field) =>
    field === EMPTY_FIELD ? "" : field
  );
  const flags = splitField(flagText, " ");
  assertKnown(flags, FLAGS, location);
  const rules = splitField(ruleText, ";").map((text) => parseRule(text, location));
  return { location, rules, borderPathData, flags };
}

export const DEFAULT_COLORING = parseColoring([], "default coloring");

/** Returns the `Coloring` of each art id that data/colors lists. */
export function readColorings() {
  const colorings = new Map();
  for (const { location, fields } of readDirectoryRecords("colors", 4)) {
    const [artId, ...coloringFields] = fields;
    if (colorings.has(artId)) {
      throw new Error(`${location}: ${artId} is already at ${colorings.get(artId).location}`);
    }
    colorings.set(artId, parseColoring(coloringFields, location));
  }
  return colorings;
}
