import supertest from "supertest";
import { inject, onTestFinished, vi } from "vitest";
import { createApp } from "../../src/create-app.js";

/**
 * Starts the application on a free loopback port, by default on the shared seeded database.
 * `environment` overrides environment variables, and `appOptions` is passed to `createApp`.
 */
export async function startApp(environment = {}, appOptions = {}) {
  const variables = {
    DATABASE_URL: inject("databaseUrl"),
    RATE_LIMIT_PER_MINUTE: "1000000",
    TRUST_PROXY: "",
    ...environment
  };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  const app = await createApp(appOptions);
  vi.unstubAllEnvs();

  await app.listen(0, "127.0.0.1");
  const client = supertest(app.getHttpServer());
  return {
    client,
    httpServer: app.getHttpServer(),
    postSketch: (body) => client.post("/sketch").send(body),
    close: () => app.close()
  };
}

/** Starts an application that is closed when the current test finishes. */
export async function startTestApp(environment, appOptions) {
  const app = await startApp(environment, appOptions);
  onTestFinished(app.close);
  return app;
}
