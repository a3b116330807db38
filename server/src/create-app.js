import { NestFactory } from "@nestjs/core";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.js";
import { loadConfig } from "./config/config.module.js";
import { registerRateLimit } from "./http/rate-limit.js";
import { LOG_LEVELS } from "./logging/log-levels.js";
import { MAX_BODY_BYTES } from "./sketch/sketch.schemas.js";

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const CORS_MAX_AGE_SECONDS = 86_400;

/** Creates the HTTP application. Request logging stays off because it records client addresses. */
export async function createApp({ requestTimeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const { rateLimitPerMinute, trustProxy } = await loadConfig();
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: requestTimeoutMs,
    // Node applies the larger of the two timeouts to a body, and by default checks every 30 s.
    http: {
      headersTimeout: requestTimeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS
    },
    trustProxy,
    // Fastify's own 503 body is not in the contract; requests during shutdown are served instead.
    return503OnClosing: false
  });
  const app = await NestFactory.create(AppModule, adapter, {
    // Fastify parses JSON itself; Nest would add a parser for HTML forms.
    bodyParser: false,
    logger: LOG_LEVELS
  });
  app.enableCors({ methods: ["GET", "POST"], maxAge: CORS_MAX_AGE_SECONDS });
  await registerRateLimit(app, rateLimitPerMinute);
  return app;
}
