import { Module } from "@nestjs/common";
import { CONFIG } from "./config.js";
import { HealthModule } from "./health/health.module.js";
import { SketchModule } from "./sketch/sketch.module.js";

@Module({ imports: [HealthModule, SketchModule] })
export class AppModule {
  static register(config) {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG]
    };
  }
}
