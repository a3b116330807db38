import { createScene } from "../steps.mjs";

export default {
  "storage-error": createScene("/", "read-failure")
};
