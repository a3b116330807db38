import { Injectable, Logger } from "@nestjs/common";
import { LRUCache } from "lru-cache";

const REPEAT_INTERVAL_MS = 60_000;
const MAX_RECENT_MESSAGE_COUNT = 100;

/** Logs each distinct message at most once a minute, so that an outage takes a few lines. */
@Injectable()
export class ErrorLogService {
  #logger = new Logger(ErrorLogService.name);
  #recentMessages = new LRUCache({ max: MAX_RECENT_MESSAGE_COUNT, ttl: REPEAT_INTERVAL_MS });

  logError(message) {
    if (this.#recentMessages.has(message)) return;
    this.#recentMessages.set(message, true);
    this.#logger.error(message);
  }
}
