import { Test } from "@nestjs/testing";
import { appConfig } from "../../src/config/app.config.js";

/** Compiles `rootModule` with its real providers, connected to `databaseUrl`. */
export function createTestingModule(rootModule, databaseUrl) {
  return Test.createTestingModule({ imports: [rootModule] })
    .overrideProvider(appConfig.KEY)
    .useValue({ databaseUrl })
    .compile();
}
