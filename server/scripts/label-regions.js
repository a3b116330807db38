// Reads lines of "ART_ID | RULES | BORDERS | FLAGS" from standard input and saves them in
// data/colors, with region numbers replaced by points. docs/library.md describes the syntax.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { createHitTest, getArea } from "../seed/colors/find-regions.js";
import { loadColoredArt, loadGridLines } from "../seed/colors/load-colored-art.js";
import { EMPTY_FIELD, parseColoring, parsePointChain } from "../seed/colors/read-colorings.js";
import { splitField } from "../seed/read-tsv.js";
import { readSubjects } from "../seed/subjects/read-subjects.js";
import { getDistance, resamplePolyline } from "../src/pencil/geometry.js";
import { numberRegions } from "./lib/number-regions.js";

const HEADER = `# Model-labelled colors of the pictures in the file of the same name in data/subjects.
# art id\tpencils and their targets\tborders\tflags`;
const REGION_RANGE_PATTERN = /(?<= )(\d+)(?:-(\d+))?(?=[ ;]|$)/g;
const POINT_CHAIN_PATTERN = /\d+,\d+(?:>\d+,\d+)+/g;
const REST_RULE_PATTERN = /(?:^|;) *(\S+) rest$/;
// Smaller regions, such as the dot of an eye, keep the color of the paper.
const MIN_REST_AREA = 25;
const SNAP_DISTANCE = 4;
const SNAP_SAMPLE_SPACING = 1;

const subjects = readSubjects();

function getColorFileUrl(artId) {
  const subject = subjects.find(({ artIds }) => artIds.includes(artId));
  if (!subject) throw new Error("no subject lists this art id");
  const fileName = path.basename(subject.location.split(":")[0]);
  return new URL(`../data/colors/${fileName}`, import.meta.url);
}

function readFieldsByArtId(fileUrl) {
  const lines = existsSync(fileUrl) ? splitField(readFileSync(fileUrl, "utf8"), "\n") : [];
  const records = lines.filter((line) => !line.startsWith("#")).map((line) => line.split("\t"));
  return new Map(records.map(([artId, ...fields]) => [artId, fields]));
}

function replaceRegionNumbers(ruleText, regions) {
  return ruleText.replace(REGION_RANGE_PATTERN, (range, first, last = first) => {
    if (!regions[first - 1] || !regions[last - 1]) {
      throw new Error(`region ${range} is not within 1-${regions.length}`);
    }
    return regions
      .slice(first - 1, last)
      .map(({ point }) => point)
      .join(" ");
  });
}

/** Moves `point` to the nearest line end within SNAP_DISTANCE, or else to the nearest line. */
function snapPoint(point, polylines) {
  const findNearest = (candidates) =>
    candidates
      .filter((candidate) => getDistance(candidate, point) <= SNAP_DISTANCE)
      .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
  const nearestPoint =
    findNearest(polylines.flatMap((polyline) => [polyline[0], polyline.at(-1)])) ??
    findNearest(polylines.flatMap((polyline) => resamplePolyline(polyline, SNAP_SAMPLE_SPACING)));
  return (nearestPoint ?? point).map(Math.round);
}

function replacePointChains(borderText, polylines) {
  return borderText.replace(POINT_CHAIN_PATTERN, (chain) => {
    const points = parsePointChain(chain);
    const [start, end] = [points[0], points.at(-1)].map((point) => snapPoint(point, polylines));
    return `M${[start, ...points.slice(1, -1), end].flat().join(" ")}`;
  });
}

/** Replaces a final "PENCIL rest" with the points of the regions that no other rule covers. */
function replaceRestRule(artId, polylines, [ruleText, borderText]) {
  const restMatch = REST_RULE_PATTERN.exec(ruleText);
  if (!restMatch) return ruleText;
  const otherRuleText = ruleText.slice(0, restMatch.index);
  const coloring = parseColoring([otherRuleText, borderText], "input");
  const fillTests = loadColoredArt(artId, coloring).fills.map(({ rings }) => createHitTest(rings));
  const labelledPoints = coloring.rules.flatMap(({ points }) => points);
  const restPoints = numberRegions(polylines, coloring.borderPathData)
    .filter(({ polygon }) => getArea(polygon) >= MIN_REST_AREA)
    .filter(({ polygon }) => !labelledPoints.some(createHitTest(polygon)))
    .map(({ point }) => point)
    .filter((point) => !fillTests.some((containsPoint) => containsPoint(point)));
  if (restPoints.length === 0) return otherRuleText || EMPTY_FIELD;
  return ruleText.replace(/rest$/, restPoints.join(" "));
}

function mergeField(savedField, field, separator) {
  if (!field.startsWith("+")) return field || savedField;
  const addition = field.slice(1).trim();
  return savedField === EMPTY_FIELD ? addition : savedField + separator + addition;
}

function saveLabel(artId, [ruleText = "", borderText = "", flagText = ""]) {
  const fileUrl = getColorFileUrl(artId);
  const fieldsByArtId = readFieldsByArtId(fileUrl);
  const savedFields = fieldsByArtId.get(artId) ?? [EMPTY_FIELD, EMPTY_FIELD, EMPTY_FIELD];
  const polylines = loadGridLines(artId);
  const regions = numberRegions(polylines, parseColoring(savedFields, "saved line").borderPathData);
  const fields = [
    mergeField(savedFields[0], replaceRegionNumbers(ruleText, regions), "; "),
    mergeField(savedFields[1], replacePointChains(borderText, polylines), " "),
    mergeField(savedFields[2], flagText, " ")
  ];
  fields[0] = replaceRestRule(artId, polylines, fields);
  // Throws before the file changes if a point is outside every region.
  loadColoredArt(artId, parseColoring(fields, "input"));

  const lines = [...fieldsByArtId.set(artId, fields)].map((record) => record.flat().join("\t"));
  writeFileSync(fileUrl, `${[HEADER, ...lines.sort()].join("\n")}\n`);
}

for (const line of splitField(await readText(process.stdin), "\n")) {
  const [name, ...fields] = line.split("|").map((field) => field.trim());
  const artId = name.includes(":") ? name : `own:${name}`;
  try {
    saveLabel(artId, fields);
  } catch (error) {
    console.error(`${artId} was not saved: ${error.message}`);
    process.exitCode = 1;
  }
}
