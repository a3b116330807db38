import { Dependencies, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { createRowLoader } from "../database/create-row-loader.js";
import { DatabaseService } from "../database/database.service.js";
import { subjects } from "../database/schema/subjects.schema.js";

const MAX_CACHED_SUBJECT_COUNT = 3000;
const CACHE_TTL_MS = 10 * 60 * 1000;

@Injectable()
@Dependencies(DatabaseService)
export class DrawingsRepository {
  #subjectLoader;
  #subjectCache = new LRUCache({ max: MAX_CACHED_SUBJECT_COUNT, ttl: CACHE_TTL_MS });

  constructor({ database }) {
    this.#subjectLoader = createRowLoader(database, subjects, "name");
  }

  /** Returns a row of the subjects table. Callers share it and must not change it. */
  async getSubject(subjectName) {
    let subject = this.#subjectCache.get(subjectName);
    if (!subject) {
      subject = await this.#subjectLoader.load(subjectName);
      this.#subjectCache.set(subjectName, subject);
    }
    return subject;
  }
}
