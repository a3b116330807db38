import { writeFileSync } from "node:fs";
import { createOpenApiDocument } from "../dist/create-openapi-document.js";

const document = await createOpenApiDocument();
writeFileSync(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`
);
console.log("Wrote server/openapi.json");
