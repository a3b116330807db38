import { Module } from "@nestjs/common";
import { DatabaseModule } from "../database/database.module.js";
import { GlyphsRepository } from "./glyphs.repository.js";
import { LetteringService } from "./lettering.service.js";

@Module({
  imports: [DatabaseModule],
  providers: [GlyphsRepository, LetteringService],
  exports: [LetteringService]
})
export class LetteringModule {}
