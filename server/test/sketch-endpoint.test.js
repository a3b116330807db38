import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startApp } from "./support/start-app.js";
import { expectValidSketch } from "./support/svg-path.js";

let app;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

describe("POST /sketch", () => {
  test("answers with exactly the documented fields", async () => {
    const { body } = await app.postSketch({ word: "umbrella" }).expect(200);
    expect(body).toEqual({
      word: "umbrella",
      svgPath: expect.any(String),
      fills: expect.any(Array),
      variantCount: expect.any(Number)
    });
  });

  test("answers with valid path data", async () => {
    const { body } = await app.postSketch({ word: "umbrella" }).expect(200);
    expectValidSketch(body);
  });

  test("trims and lowercases the word", async () => {
    const { body } = await app.postSketch({ word: "  Rainy Walk " }).expect(200);
    expect(body.word).toBe("rainy walk");
  });

  test("treats a missing variant as variant 0", async () => {
    const implicit = await app.postSketch({ word: "cat" }).expect(200);
    await app.postSketch({ word: "cat", variant: 0 }).expect(200, implicit.body);
  });

  test.each(["cat", "rainy walk", "priya"])(
    "changes the strokes of %s with each variant",
    async (word) => {
      const svgPaths = new Set();
      for (let variant = 0; variant < 12; variant += 1) {
        svgPaths.add((await app.postSketch({ word, variant }).expect(200)).body.svgPath);
      }
      expect(svgPaths.size).toBe(12);
    }
  );

  test("gives the same sketch on another instance", async () => {
    const otherApp = await startApp();
    const { body } = await otherApp.postSketch({ word: "seagull", variant: 3 }).expect(200);
    await otherApp.close();
    await app.postSketch({ word: "seagull", variant: 3 }).expect(200, body);
  });

  test.each(["ᚠᚢᚦᚨᚱ", "?!", "\u0000"])("answers not_found for %j", async (word) => {
    await app.postSketch({ word }).expect(404, { error: "not_found" });
  });

  test("reads the word in the requested language", async () => {
    await app.postSketch({ word: "retard", language: "fr" }).expect(200);
  });

  test("answers 422 for a rejected word", async () => {
    await app.postSketch({ word: "porn" }).expect(422, { error: "rejected" });
  });

  test.each([
    ["30 letters", "a".repeat(30)],
    ["30 emoji of several code points each", "👍🏽".repeat(30)]
  ])("accepts %s", async (_description, word) => {
    await app.postSketch({ word }).expect(200);
  });

  test.each([
    ["no word", {}],
    ["a blank word", { word: "   " }],
    ["31 letters", { word: "a".repeat(31) }],
    ["a numeric word", { word: 7 }],
    ["an unknown language", { word: "cat", language: "xx" }],
    ["a fractional variant", { word: "cat", variant: 1.5 }],
    ["a negative variant", { word: "cat", variant: -1 }],
    ["a variant in a string", { word: "cat", variant: "1" }],
    ["an array", ["cat"]],
    ["no body", undefined]
  ])("answers 400 for %s", async (_description, body) => {
    await app.postSketch(body).expect(400, { error: "rejected" });
  });

  test.each([
    ["application/json", '{"word":'],
    ["application/x-www-form-urlencoded", "word=cat"],
    ["text/plain", "cat"]
  ])("answers 400 for the %s body %s", async (contentType, body) => {
    await app.client
      .post("/sketch")
      .type(contentType)
      .send(body)
      .expect(400, { error: "rejected" });
  });

  test("answers 413 for a body over 1 KB", async () => {
    await app
      .postSketch({ word: "cat", padding: "x".repeat(1024) })
      .expect(413, { error: "rejected" });
  });
});

describe("CORS", () => {
  test("allows a JSON request from any origin", async () => {
    await app.client
      .options("/sketch")
      .set("Origin", "http://localhost:8081")
      .set("Access-Control-Request-Method", "POST")
      .set("Access-Control-Request-Headers", "content-type")
      .expect(204)
      .expect("Access-Control-Allow-Origin", "*")
      .expect("Access-Control-Allow-Headers", "content-type");
  });

  test("lets a browser read an error", async () => {
    await app
      .postSketch({})
      .set("Origin", "http://localhost:8081")
      .expect("Access-Control-Allow-Origin", "*");
  });
});

test("an unknown route answers not_found", async () => {
  await app.client.get("/sketch").expect(404, { error: "not_found" });
});
