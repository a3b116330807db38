import { readdirSync } from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { loadArt } from "../seed/art/load-art.js";
import { readColorings } from "../seed/colors/read-colorings.js";
import { drawArt } from "../seed/library/draw-art.js";
import { readSubjects } from "../seed/subjects/read-subjects.js";
import { getBounds } from "../src/pencil/geometry.js";
import { WHITE } from "../src/pencil/pencil-names.js";
import { FLOATING_SUBJECTS, SCENERY_SUBJECTS } from "../src/subjects/layout-roles.js";
import { COMPANIONS } from "../src/subjects/list-variants.js";
import { expectValidSketch } from "./support/svg-path.js";

function listDiameters(polylines) {
  return polylines.map((polyline) => getBounds([polyline]).width);
}

describe("loadArt", () => {
  test.each([
    "own:cat",
    "own:colander",
    "openmoji:1F415",
    "hugeicons:apron",
    "lucide:cat",
    "lab:igloo",
    "tabler:acorn",
    "iconpark:dolphin"
  ])("returns polylines for %s", (artId) => {
    expect(loadArt(artId).length).toBeGreaterThan(1);
  });

  test.each(["own:missing", "openmoji:0000", "hugeicons:missing", "tabler:missing"])(
    "names the unknown id %s in its error",
    (artId) => {
      expect(() => loadArt(artId)).toThrow(`Cannot read art id "${artId}"`);
    }
  );

  test.each(["cat", "clipart:cat", "lucide:../package"])("rejects the malformed id %s", (artId) => {
    expect(() => loadArt(artId)).toThrow(`Invalid art id "${artId}"`);
  });

  test("omits the unpainted 24-unit square of a Tabler icon", () => {
    expect(getBounds(loadArt("tabler:acorn")).width).toBeLessThan(24);
  });

  test("shrinks the filled 6-unit eyes of an OpenMoji face", () => {
    const diameters = listDiameters(loadArt("openmoji:1F600"));
    expect(diameters.filter((diameter) => diameter < 3)).toHaveLength(2);
  });

  test("keeps the size of an OpenMoji outline", () => {
    expect(Math.max(...listDiameters(loadArt("openmoji:1F600")))).toBeCloseTo(46, 1);
  });
});

describe("the artwork directory", () => {
  const listSlugs = (directory) =>
    readdirSync(new URL(directory, import.meta.url), { recursive: true })
      .filter((fileName) => fileName.endsWith(".svg"))
      .map((fileName) => path.basename(fileName, ".svg"));

  test("uses each slug once", () => {
    const slugs = listSlugs("../artwork");
    expect(slugs.filter((slug, index) => slugs.indexOf(slug) !== index)).toEqual([]);
  });

  test("has a subject for every extra drawing", () => {
    const artIds = new Set(readSubjects().flatMap((subject) => subject.drawnArtIds));
    expect(listSlugs("../artwork/extra").filter((slug) => !artIds.has(`own:${slug}`))).toEqual([]);
  });
});

describe("the subject files", () => {
  const subjects = readSubjects();
  const subjectNames = subjects.map(({ name }) => name);
  const artIds = new Set(subjects.flatMap((subject) => subject.drawnArtIds));
  const colorings = readColorings();

  test("give every subject a drawing", () => {
    expect(subjects.filter(({ drawnArtIds }) => drawnArtIds.length === 0)).toEqual([]);
  });

  test("link an emoji in parentheses without drawing it", () => {
    expect(subjects.find(({ name }) => name === "yoga")).toMatchObject({
      artIds: ["own:yoga", "openmoji:1F9D8"],
      drawnArtIds: ["own:yoga"]
    });
  });

  test("list every art id that has a coloring", () => {
    expect([...colorings.keys()].filter((artId) => !artIds.has(artId))).toEqual([]);
  });

  test("define every subject that has a layout rule or is a companion", () => {
    const names = [...FLOATING_SUBJECTS, ...SCENERY_SUBJECTS, ...Object.values(COMPANIONS).flat()];
    expect(names.filter((name) => !subjectNames.includes(name))).toEqual([]);
  });

  describe("list only art", () => {
    let sketches;
    beforeAll(() => {
      sketches = [...artIds].map((artId) => ({ artId, ...drawArt(artId, colorings.get(artId)) }));
    });

    test("that gives a valid sketch", () => {
      sketches.forEach(expectValidSketch);
    });

    test("that has a colour", () => {
      const uncoloredSketches = sketches.filter(({ fills }) =>
        fills.every(({ color }) => color === WHITE)
      );
      expect(uncoloredSketches.map(({ artId }) => artId)).toEqual([]);
    });
  });
});
