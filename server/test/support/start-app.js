import supertest from "supertest";
import { inject } from "vitest";
import { createApp } from "../../src/create-app.js";

/** Starts the application on a free loopback port, by default on the shared seeded database. */
export async function startApp(configOverrides = {}) {
  const app = await createApp({
    databaseUrl: inject("databaseUrl"),
    rateLimitPerMinute: 1_000_000,
    trustProxy: false,
    ...configOverrides
  });
  await app.listen(0, "127.0.0.1");
  const client = supertest(app.getHttpServer());
  return {
    client,
    httpServer: app.getHttpServer(),
    postSketch: (body) => client.post("/sketch").send(body),
    close: () => app.close()
  };
}
