export * from "./glyphs.schema.js";
export * from "./lexicon.schema.js";
export * from "./seed-state.schema.js";
export * from "./subjects.schema.js";
