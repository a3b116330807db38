import { NestFactory } from "@nestjs/core";
import { loadConfig } from "../config/config.module.js";
import { LOG_LEVELS } from "../logging/log-levels.js";

/** Calls `callback` with an application context of `rootModule`, which is closed afterwards. */
export async function useApplicationContext(rootModule, callback) {
  // Validates first, because Nest would log an invalid configuration with a stack trace.
  await loadConfig();
  const context = await NestFactory.createApplicationContext(rootModule, { logger: LOG_LEVELS });
  try {
    return await callback(context);
  } finally {
    await context.close();
  }
}
