import { Controller, Dependencies, Get } from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import { ApiResponse } from "@nestjs/swagger";
import { HealthCheck, HealthCheckService, HealthIndicatorService } from "@nestjs/terminus";
import { DatabaseService } from "../database/database.service.js";
import { seedState } from "../database/schema.js";
import { createErrorSchema } from "../http/error.schema.js";

@Controller("health")
@Dependencies(HealthCheckService, HealthIndicatorService, DatabaseService)
export class HealthController {
  #healthCheckService;
  #healthIndicatorService;
  #database;

  constructor(healthCheckService, healthIndicatorService, { database }) {
    this.#healthCheckService = healthCheckService;
    this.#healthIndicatorService = healthIndicatorService;
    this.#database = database;
  }

  @Get()
  @RouteConfig({ rateLimit: false })
  @HealthCheck({ swaggerDocumentation: false })
  @ApiResponse({ status: 200, description: "The database is reachable and seeded." })
  @ApiResponse({
    status: 503,
    description: "The database is unreachable or not seeded.",
    standardSchema: createErrorSchema("unavailable")
  })
  getHealth() {
    return this.#healthCheckService.check([() => this.#checkDatabase()]);
  }

  async #checkDatabase() {
    const indicator = this.#healthIndicatorService.check("database");
    const rows = await this.#database.select().from(seedState);
    return rows.length > 0 ? indicator.up() : indicator.down("not seeded");
  }
}
