import { Module } from "@nestjs/common";
import { AppConfigModule } from "../config/config.module.js";
import { LoggingModule } from "../logging/logging.module.js";
import { DatabaseSetupService } from "./database-setup.service.js";
import { DatabaseService } from "./database.service.js";

@Module({
  imports: [AppConfigModule, LoggingModule],
  providers: [DatabaseSetupService, DatabaseService],
  exports: [DatabaseSetupService, DatabaseService]
})
export class DatabaseModule {}
