import { Module, StandardSchemaValidationPipe } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { AppConfigModule } from "./config/config.module.js";
import { HealthModule } from "./health/health.module.js";
import { ErrorFilter } from "./http/error.filter.js";
import { LoggingModule } from "./logging/logging.module.js";
import { SketchModule } from "./sketch/sketch.module.js";

@Module({
  imports: [AppConfigModule, HealthModule, LoggingModule, SketchModule],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: StandardSchemaValidationPipe }
  ]
})
export class AppModule {}
