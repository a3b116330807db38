import { once } from "node:events";
import http from "node:http";
import { describe, expect, test } from "vitest";
import { captureOutput } from "./support/capture-output.js";
import { startTestApp } from "./support/start-app.js";

const UNAVAILABLE = { error: "unavailable" };

test("logs nothing for served and refused requests", async () => {
  const app = await startTestApp();
  const getOutput = captureOutput();
  await app.postSketch({ word: "confidential" }).expect(200);
  await app.postSketch({ word: "porn" }).expect(422);
  await app.client.post("/sketch").type("json").send('{"word":confidential}').expect(400);
  expect(getOutput()).toBe("");
});

test("answers 408 when a request body stalls", async () => {
  const app = await startTestApp({}, { requestTimeoutMs: 100 });
  const request = http.request(`http://127.0.0.1:${app.httpServer.address().port}/sketch`, {
    method: "POST",
    headers: { "content-type": "application/json", "content-length": 100 },
    // Aborts before Node's default check interval of 30 s has elapsed.
    signal: AbortSignal.timeout(20_000)
  });
  request.write('{"word":');
  const [response] = await once(request, "response");
  expect(response.statusCode).toBe(408);
});

describe("rate limit", () => {
  const postFromAddress = (app, address) =>
    app.postSketch({ word: "cat" }).set("X-Forwarded-For", address);

  test("answers 429 with Retry-After past the limit", async () => {
    const app = await startTestApp({ RATE_LIMIT_PER_MINUTE: "1" });
    await app.postSketch({ word: "cat" }).expect(200);
    await app.postSketch({ word: "cat" }).expect(429, UNAVAILABLE).expect("Retry-After", /^\d+$/);
  });

  test("exempts the health endpoint", async () => {
    const app = await startTestApp({ RATE_LIMIT_PER_MINUTE: "1" });
    await app.client.get("/health").expect(200);
    await app.client.get("/health").expect(200);
  });

  test("ignores X-Forwarded-For by default", async () => {
    const app = await startTestApp({ RATE_LIMIT_PER_MINUTE: "1" });
    await postFromAddress(app, "192.0.2.1").expect(200);
    await postFromAddress(app, "192.0.2.2").expect(429);
  });

  test("counts each client behind a trusted proxy separately", async () => {
    const app = await startTestApp({ RATE_LIMIT_PER_MINUTE: "1", TRUST_PROXY: "loopback" });
    await postFromAddress(app, "192.0.2.1").expect(200);
    await postFromAddress(app, "192.0.2.2").expect(200);
    await postFromAddress(app, "192.0.2.1").expect(429);
  });
});
