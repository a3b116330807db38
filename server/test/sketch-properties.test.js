import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { LANGUAGES } from "../src/lexicon/languages.js";
import { startApp } from "./support/start-app.js";
import { expectValidSketch } from "./support/svg-path.js";

const PARAMETERS = { seed: 20270110, numRuns: 300 };
const ERROR_BY_STATUS = { 400: "rejected", 404: "not_found", 413: "rejected", 422: "rejected" };

const vocabulary = fc.constantFrom(
  ..."cat sofa on in with not the rainy walk beach sun cofee Zoë 🎉 👩‍👩‍👧 🇵🇹 猫 の さん ない 김치 를 l' 's - ﷽ ㍿".split(
    " "
  ),
  ...["constructor", "__proto__", "null", "{a,b}", "\\", '"', "\u0000", "\ud83d", "\u0301"]
);
const words = fc.oneof(
  fc.string({ unit: "binary", maxLength: 32 }),
  fc.string({ unit: "grapheme", maxLength: 32 }),
  fc.string({ maxLength: 32 }),
  fc.stringMatching(/^[a-zà-ž]{1,30}$/),
  fc.array(vocabulary, { minLength: 1, maxLength: 5 }).map((tokens) => tokens.join(" "))
);

let app;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

async function expectResultOrRefusal(bodyText) {
  const { status, body } = await app.client.post("/sketch").type("json").send(bodyText);
  if (status === 200) {
    expect(Object.keys(body)).toEqual(["word", "svgPath", "fills", "variantCount"]);
    expectValidSketch(body);
  } else {
    expect(ERROR_BY_STATUS).toHaveProperty(String(status));
    expect(body).toEqual({ error: ERROR_BY_STATUS[status] });
  }
}

test("any word, variant and language give a valid sketch or a refusal", async () => {
  const bodies = fc.record(
    { word: words, variant: fc.maxSafeNat(), language: fc.constantFrom(...LANGUAGES) },
    { requiredKeys: ["word"] }
  );
  await fc.assert(
    fc.asyncProperty(
      bodies.map((body) => JSON.stringify(body)),
      expectResultOrRefusal
    ),
    { ...PARAMETERS, numRuns: 1000 }
  );
});

test("any body gives a valid sketch or a refusal", async () => {
  const bodyTexts = fc.oneof(
    fc.json(),
    fc.string({ unit: "binary", maxLength: 1200, size: "max" }),
    fc.record({ word: fc.jsonValue(), variant: fc.jsonValue() }).map((body) => JSON.stringify(body))
  );
  await fc.assert(fc.asyncProperty(bodyTexts, expectResultOrRefusal), PARAMETERS);
});
