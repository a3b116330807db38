import { Module } from "@nestjs/common";
import { PencilService } from "./pencil.service.js";

@Module({ providers: [PencilService], exports: [PencilService] })
export class PencilModule {}
