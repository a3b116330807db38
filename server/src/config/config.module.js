import { fileURLToPath } from "node:url";
import { ConfigModule } from "@nestjs/config";
import { appConfig } from "./app.config.js";

/** Provides `appConfig` from the environment and from server/.env. */
export const AppConfigModule = ConfigModule.forRoot({
  envFilePath: fileURLToPath(new URL("../../.env", import.meta.url)),
  load: [appConfig]
});

/** Returns the configuration to code that runs before dependency injection is available. */
export async function loadConfig() {
  await ConfigModule.envVariablesLoaded;
  return appConfig();
}
