import { createHmac, randomBytes } from "node:crypto";
import rateLimit, { normalizeIP } from "@fastify/rate-limit";

/** Limits every route that does not opt out with the route configuration `rateLimit: false`. */
export async function registerRateLimit(app, requestsPerMinute) {
  // Counters are keyed by a digest under a per-process secret, so no client address is retained.
  const secret = randomBytes(32);
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) =>
      createHmac("sha256", secret).update(normalizeIP(request.ip)).digest("base64")
  });
}
