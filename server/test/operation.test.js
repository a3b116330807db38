import { once } from "node:events";
import { describe, expect, inject, onTestFinished, test, vi } from "vitest";
import { setupDatabase } from "../src/database/setup-database.js";
import { startApp } from "./support/start-app.js";
import { startTcpProxy } from "./support/tcp-proxy.js";
import { createTemporaryDatabase } from "./support/temporary-database.js";

const UNAVAILABLE = { error: "unavailable" };

async function startTestApp(configOverrides) {
  const app = await startApp(configOverrides);
  onTestFinished(app.close);
  return app;
}

/** Returns a function that gives everything written to stdout and stderr so far. */
function captureOutput() {
  const spies = [process.stdout, process.stderr].map((stream) =>
    vi.spyOn(stream, "write").mockReturnValue(true)
  );
  onTestFinished(() => vi.restoreAllMocks());
  return () => spies.flatMap((spy) => spy.mock.calls.map(([chunk]) => chunk)).join("");
}

async function startAppBehindProxy() {
  const proxy = await startTcpProxy(inject("databaseUrl"));
  onTestFinished(proxy.stop);
  const app = await startTestApp({ databaseUrl: proxy.url });
  await app.postSketch({ word: "cat" }).expect(200);
  return { app, proxy, getOutput: captureOutput() };
}

describe("database outage", () => {
  test("answers unavailable while the database is stopped", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stop();
    await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
  });

  test("answers unavailable when an open or a new connection stalls", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stall();
    await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
    await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
  });

  test("recovers without a restart", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stop();
    await app.postSketch({ word: "cat" }).expect(503);
    await proxy.restart();
    await app.postSketch({ word: "cat" }).expect(200);
  });

  test("logs the failure without the word or the client address", async () => {
    const { app, proxy, getOutput } = await startAppBehindProxy();
    proxy.stop();
    await app.postSketch({ word: "confidential" }).expect(503);
    expect(getOutput()).toContain("DrizzleQueryError");
    expect(getOutput()).not.toMatch(/confidential|127\.0\.0\.1/);
  });
});

test("logs nothing for served and refused requests", async () => {
  const app = await startTestApp();
  const getOutput = captureOutput();
  await app.postSketch({ word: "confidential" }).expect(200);
  await app.postSketch({ word: "porn" }).expect(422);
  await app.client.post("/sketch").type("json").send('{"word":confidential}').expect(400);
  expect(getOutput()).toBe("");
});

test("answers an open request before shutting down", async () => {
  const proxy = await startTcpProxy(inject("databaseUrl"));
  onTestFinished(proxy.stop);
  const app = await startApp({ databaseUrl: proxy.url });
  captureOutput();
  proxy.stall();
  const shutdown = once(app.httpServer, "request").then(app.close);
  await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
  await shutdown;
});

describe("GET /health", () => {
  test("reports a seeded database", async () => {
    const app = await startTestApp();
    const { body } = await app.client.get("/health").expect(200);
    expect(body.status).toBe("ok");
  });

  test("answers unavailable while the database is stopped", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stop();
    await app.client.get("/health").expect(503, UNAVAILABLE);
  });

  test("answers unavailable when the first seed has failed", async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const buildRows = () => Promise.reject(new Error("Invalid word data"));
    await expect(setupDatabase(database.url, { fingerprint: "a", buildRows })).rejects.toThrow();
    const app = await startTestApp({ databaseUrl: database.url });
    captureOutput();
    await app.client.get("/health").expect(503, UNAVAILABLE);
  });
});

describe("rate limit", () => {
  const postFrom = (app, address) =>
    app.postSketch({ word: "cat" }).set("X-Forwarded-For", address);

  test("answers 429 with Retry-After past the limit", async () => {
    const app = await startTestApp({ rateLimitPerMinute: 1 });
    await app.postSketch({ word: "cat" }).expect(200);
    await app.postSketch({ word: "cat" }).expect(429, UNAVAILABLE).expect("Retry-After", /^\d+$/);
  });

  test("exempts the health endpoint", async () => {
    const app = await startTestApp({ rateLimitPerMinute: 1 });
    await app.client.get("/health").expect(200);
    await app.client.get("/health").expect(200);
  });

  test("ignores X-Forwarded-For by default", async () => {
    const app = await startTestApp({ rateLimitPerMinute: 1 });
    await postFrom(app, "192.0.2.1").expect(200);
    await postFrom(app, "192.0.2.2").expect(429);
  });

  test("counts each client behind a trusted proxy separately", async () => {
    const app = await startTestApp({ rateLimitPerMinute: 1, trustProxy: "loopback" });
    await postFrom(app, "192.0.2.1").expect(200);
    await postFrom(app, "192.0.2.2").expect(200);
    await postFrom(app, "192.0.2.1").expect(429);
  });
});
