import { Dependencies, Injectable } from "@nestjs/common";
import { HealthIndicatorService } from "@nestjs/terminus";
import { DatabaseService } from "../database/database.service.js";
import { seedState } from "../database/schema/seed-state.schema.js";
import { ErrorLogService } from "../logging/error-log.service.js";

@Injectable()
@Dependencies(HealthIndicatorService, DatabaseService, ErrorLogService)
export class DatabaseHealthIndicator {
  #healthIndicatorService;
  #database;
  #errorLogService;

  constructor(healthIndicatorService, { database }, errorLogService) {
    this.#healthIndicatorService = healthIndicatorService;
    this.#database = database;
    this.#errorLogService = errorLogService;
  }

  async checkDatabase() {
    const indicator = this.#healthIndicatorService.check("database");
    // The first seed commits all datasets together, so any row means that all are present.
    const rows = await this.#database.select().from(seedState);
    if (rows.length > 0) return indicator.up();
    this.#errorLogService.logError("The database is not seeded: run npm run db:setup.");
    return indicator.down();
  }
}
