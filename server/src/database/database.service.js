import { Dependencies, Injectable, Logger } from "@nestjs/common";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { CONFIG } from "../config.js";

// The sum of both timeouts keeps the response to an outage under two seconds.
const CONNECTION_TIMEOUT_MS = 900;
const QUERY_TIMEOUT_MS = 900;

@Injectable()
@Dependencies(CONFIG)
export class DatabaseService {
  #logger = new Logger(DatabaseService.name);
  #pool;

  constructor({ databaseUrl }) {
    this.#pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS
    });
    // Without a listener, an idle connection that PostgreSQL closes would terminate the process.
    this.#pool.on("error", (error) => this.#logger.warn(`Idle connection lost: ${error.message}`));
    this.database = drizzle(this.#pool);
  }

  async onApplicationShutdown() {
    await this.#pool.end();
  }
}
