import { Module } from "@nestjs/common";
import { DatabaseModule } from "../database/database.module.js";
import { LexiconRepository } from "./lexicon.repository.js";
import { LexiconService } from "./lexicon.service.js";

@Module({
  imports: [DatabaseModule],
  providers: [LexiconRepository, LexiconService],
  exports: [LexiconService]
})
export class LexiconModule {}
