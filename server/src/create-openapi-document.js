import { NestFactory } from "@nestjs/core";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { AppModule } from "./app.module.js";

/** Preview mode instantiates no provider, so neither configuration nor a database is needed. */
export async function createOpenApiDocument() {
  const app = await NestFactory.create(AppModule, new FastifyAdapter(), {
    preview: true,
    logger: false
  });
  const baseDocument = new DocumentBuilder()
    .setTitle("Pencilday word sketch service")
    .setDescription("Resolves a word to a subject and redraws it in the pencil style.")
    .setVersion("1.0.0")
    .build();
  return SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName
  });
}
