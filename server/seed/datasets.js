import { drawingsDataset } from "./drawings/dataset.js";
import { glyphsDataset } from "./glyphs/dataset.js";
import { languagesDataset } from "./languages/dataset.js";
import { lexiconDataset } from "./lexicon/dataset.js";

export const DATASET_DEFINITIONS = [
  drawingsDataset,
  lexiconDataset,
  languagesDataset,
  glyphsDataset
];
