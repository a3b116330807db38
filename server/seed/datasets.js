import { drawingsDataset } from "./drawings/dataset.js";
import { lexiconDataset } from "./lexicon/dataset.js";

export const DATASET_DEFINITIONS = [drawingsDataset, lexiconDataset];
