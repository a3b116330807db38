import { Dependencies, Injectable } from "@nestjs/common";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { appConfig } from "../config/app.config.js";
import { summarizeError } from "../logging/describe-error.js";
import { ErrorLogService } from "../logging/error-log.service.js";

// The sum of both timeouts keeps the response to an outage under two seconds.
const CONNECTION_TIMEOUT_MS = 900;
const QUERY_TIMEOUT_MS = 900;
// The query timeout is client-side. Only this one frees the PostgreSQL process of a blocked query.
const STATEMENT_TIMEOUT_MS = 850;

/** Owns the connection pool. `database` is its Drizzle client. */
@Injectable()
@Dependencies(appConfig.KEY, ErrorLogService)
export class DatabaseService {
  #pool;

  constructor({ databaseUrl }, errorLogService) {
    this.#pool = new pg.Pool({
      connectionString: databaseUrl,
      // The first request after an idle period does not have to connect.
      min: 1,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS
    });
    // Without a listener, an idle connection that PostgreSQL closes would terminate the process.
    this.#pool.on("error", (error) => {
      errorLogService.logError(`Idle database connection lost: ${summarizeError(error)}`);
    });
    this.database = drizzle(this.#pool);
  }

  async onApplicationShutdown() {
    await this.#pool.end();
  }
}
