/** The glyphs table. `DatasetDefinition` in build-seed-data.js describes the fields. */
export const glyphsDataset = {
  name: "glyphs",
  inputs: [
    { path: "seed/glyphs" },
    { path: "src/database/schema/glyphs.schema.js" },
    { path: "src/pencil/flatten-path.js" },
    { path: "src/pencil/geometry.js" }
  ],
  packageNames: ["@madcat/kanjivg", "hanzi-writer-data", "simplify-js", "svgpath"],
  async buildRows() {
    const { buildGlyphs } = await import("./build-glyphs.js");
    return buildGlyphs();
  }
};
