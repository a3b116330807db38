import { once } from "node:events";
import { describe, expect, inject, onTestFinished, test } from "vitest";
import { captureOutput } from "./support/capture-output.js";
import { createTemporaryDirectory } from "./support/seed-directory.js";
import { setUpDatabase } from "./support/set-up-database.js";
import { startApp, startTestApp } from "./support/start-app.js";
import { startTcpProxy } from "./support/tcp-proxy.js";
import { createTemporaryDatabase } from "./support/temporary-database.js";

const UNAVAILABLE = { error: "unavailable" };

async function startAppBehindProxy() {
  const proxy = await startTcpProxy(inject("databaseUrl"));
  onTestFinished(proxy.stop);
  const app = await startTestApp({ DATABASE_URL: proxy.url });
  await app.postSketch({ word: "cat" }).expect(200);
  return { app, proxy, getOutput: captureOutput() };
}

/** Returns a database URL whose connections never complete their handshake. */
async function startStalledProxy() {
  const proxy = await startTcpProxy(inject("databaseUrl"));
  onTestFinished(proxy.stop);
  proxy.stall();
  return proxy.url;
}

describe("database outage", () => {
  test("answers unavailable while the database is stopped", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stop();
    await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
  });

  test("answers unavailable when an open connection stalls", async () => {
    const { app, proxy } = await startAppBehindProxy();
    proxy.stall();
    await app.postSketch({ word: "cat" }).expect(503, UNAVAILABLE);
  });

  test("answers unavailable when a new connection stalls", async () => {
    const app = await startTestApp({ DATABASE_URL: await startStalledProxy() });
    captureOutput();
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

  test("logs a few lines for many failed requests", async () => {
    const { app, proxy, getOutput } = await startAppBehindProxy();
    proxy.stop();
    for (let requestIndex = 0; requestIndex < 25; requestIndex += 1) {
      await app.postSketch({ word: "cat" }).expect(503);
      await app.client.get("/health").expect(503);
    }
    expect(getOutput().trim().split("\n").length).toBeLessThanOrEqual(3);
  });
});

test("answers an open request before shutting down", async () => {
  const app = await startApp({ DATABASE_URL: await startStalledProxy() });
  captureOutput();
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
    await expect(setUpDatabase(database.url, createTemporaryDirectory())).rejects.toThrow();
    const app = await startTestApp({ DATABASE_URL: database.url });
    captureOutput();
    await app.client.get("/health").expect(503, UNAVAILABLE);
  });
});
