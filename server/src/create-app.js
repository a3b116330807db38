import { StandardSchemaValidationPipe } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.js";
import { ErrorFilter } from "./http/error.filter.js";
import { registerRateLimit } from "./http/rate-limit.js";
import { MAX_BODY_BYTES } from "./sketch/sketch.schemas.js";

const REQUEST_TIMEOUT_MS = 15_000;
const CORS_MAX_AGE_SECONDS = 86_400;

/** Creates the HTTP application. Request logging stays off because it records client addresses. */
export async function createApp(config) {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    // Fastify's own 503 body is not in the contract; requests during shutdown are served instead.
    return503OnClosing: false
  });
  const app = await NestFactory.create(AppModule.register(config), adapter, {
    // Fastify parses JSON itself; Nest would add a parser for HTML forms.
    bodyParser: false,
    logger: ["warn", "error", "fatal"]
  });
  app.enableCors({ methods: ["GET", "POST"], maxAge: CORS_MAX_AGE_SECONDS });
  app.useGlobalPipes(new StandardSchemaValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  await registerRateLimit(app, config.rateLimitPerMinute);
  return app;
}
