import { Module } from "@nestjs/common";
import { DatabaseModule } from "../database/database.module.js";
import { DrawingsRepository } from "./drawings.repository.js";
import { SubjectsService } from "./subjects.service.js";

@Module({
  imports: [DatabaseModule],
  providers: [DrawingsRepository, SubjectsService],
  exports: [SubjectsService]
})
export class SubjectsModule {}
