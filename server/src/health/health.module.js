import { Module } from "@nestjs/common";
import { TerminusModule } from "@nestjs/terminus";
import { DatabaseModule } from "../database/database.module.js";
import { LoggingModule } from "../logging/logging.module.js";
import { DatabaseHealthIndicator } from "./database.health.js";
import { HealthController } from "./health.controller.js";

@Module({
  // Terminus's own logger would report every failed probe.
  imports: [DatabaseModule, LoggingModule, TerminusModule.forRoot({ logger: false })],
  controllers: [HealthController],
  providers: [DatabaseHealthIndicator]
})
export class HealthModule {}
