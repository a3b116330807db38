import { Module } from "@nestjs/common";
import { DatabaseModule } from "../database/database.module.js";
import { DatabaseService } from "../database/database.service.js";
import { LexiconRepository } from "../lexicon/lexicon.repository.js";
import { SketchController } from "./sketch.controller.js";
import { SketchService } from "./sketch.service.js";

// SketchService and LexiconRepository have no decorators, so scripts can run them without a build.
const sketchServiceProvider = {
  provide: SketchService,
  inject: [DatabaseService],
  useFactory: ({ database }) => new SketchService(new LexiconRepository(database))
};

@Module({
  imports: [DatabaseModule],
  controllers: [SketchController],
  providers: [sketchServiceProvider]
})
export class SketchModule {}
