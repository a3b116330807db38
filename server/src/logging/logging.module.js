import { Module } from "@nestjs/common";
import { ErrorLogService } from "./error-log.service.js";

@Module({ providers: [ErrorLogService], exports: [ErrorLogService] })
export class LoggingModule {}
