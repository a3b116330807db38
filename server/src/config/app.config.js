import { registerAs } from "@nestjs/config";
import { z } from "zod";
import { SetupError } from "../cli/setup-error.js";

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a PostgreSQL URL: copy server/.env.example to server/.env and set it there"
  }),
  PORT: z.coerce
    .number({ error: "must be an integer from 1 to 65535" })
    .int()
    .min(1)
    .max(65535)
    .default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number({ error: "must be a positive integer" })
    .int()
    .positive()
    .default(120),
  TRUST_PROXY: z
    .string()
    .refine((value) => !/^(true|false|\d+)$/.test(value), "must list proxy addresses or ranges")
    .default("")
});

export function parseConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustProxy: data.TRUST_PROXY || false
  };
}

/** Providers inject the validated configuration with the token `appConfig.KEY`. */
export const appConfig = registerAs("app", () => parseConfig(process.env));
