import { Module } from "@nestjs/common";
import { LetteringModule } from "../lettering/lettering.module.js";
import { LexiconModule } from "../lexicon/lexicon.module.js";
import { PencilModule } from "../pencil/pencil.module.js";
import { SubjectsModule } from "../subjects/subjects.module.js";
import { SketchController } from "./sketch.controller.js";
import { SketchService } from "./sketch.service.js";

@Module({
  imports: [LetteringModule, LexiconModule, PencilModule, SubjectsModule],
  controllers: [SketchController],
  providers: [SketchService]
})
export class SketchModule {}
