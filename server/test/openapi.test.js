import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { createOpenApiDocument } from "../src/create-openapi-document.js";

test("openapi.json matches the controllers", async () => {
  const committedDocument = JSON.parse(readFileSync("openapi.json", "utf8"));
  expect(await createOpenApiDocument()).toEqual(committedDocument);
});
