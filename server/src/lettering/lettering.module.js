import { Module } from "@nestjs/common";
import { LetteringService } from "./lettering.service.js";

@Module({ providers: [LetteringService], exports: [LetteringService] })
export class LetteringModule {}
