import { buildSeedData } from "../seed/build-seed-data.js";
import { DATASET_DEFINITIONS } from "../seed/datasets.js";

const builtDatasets = await buildSeedData(DATASET_DEFINITIONS);
const seconds = process.uptime().toFixed(1);
console.log(
  builtDatasets.length > 0
    ? `Built the seed data of ${builtDatasets.join(" and ")} in ${seconds} s`
    : "The seed data is up to date"
);
