import { Controller, Dependencies, Get } from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import { ApiResponse } from "@nestjs/swagger";
import { HealthCheck, HealthCheckService } from "@nestjs/terminus";
import { createErrorSchema } from "../http/error.schema.js";
import { DatabaseHealthIndicator } from "./database.health.js";

@Controller("health")
@Dependencies(HealthCheckService, DatabaseHealthIndicator)
export class HealthController {
  #healthCheckService;
  #databaseIndicator;

  constructor(healthCheckService, databaseIndicator) {
    this.#healthCheckService = healthCheckService;
    this.#databaseIndicator = databaseIndicator;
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
    return this.#healthCheckService.check([() => this.#databaseIndicator.checkDatabase()]);
  }
}
