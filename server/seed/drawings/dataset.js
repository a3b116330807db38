/** The subjects table. `DatasetDefinition` in build-seed-data.js describes the fields. */
export const drawingsDataset = {
  name: "drawings",
  inputs: [
    { path: "artwork", extension: ".svg" },
    { path: "data/colors" },
    { path: "data/subjects" },
    { path: "seed/art" },
    { path: "seed/colors" },
    { path: "seed/drawings" },
    { path: "seed/read-tsv.js" },
    { path: "seed/subjects" },
    { path: "src/database/schema/subjects.schema.js" },
    { path: "src/pencil/flatten-path.js" },
    { path: "src/pencil/geometry.js" },
    { path: "src/pencil/pencil-names.js" },
    { path: "src/pencil/picture.js" },
    { path: "src/pencil/polygons.js" }
  ],
  packageNames: [
    "@iconify-json/hugeicons",
    "@iconify-json/icon-park-outline",
    "@lucide/lab",
    "@tabler/icons",
    "clipper2-ts",
    "lucide-static",
    "openmoji",
    "simplify-js",
    "svg-parser",
    "svgpath"
  ],
  async buildRows() {
    const { buildDrawings } = await import("./build-drawings.js");
    return buildDrawings();
  }
};
