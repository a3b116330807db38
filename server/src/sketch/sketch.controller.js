import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  NotFoundException,
  Post,
  UnprocessableEntityException
} from "@nestjs/common";
import { ApiBody, ApiResponse } from "@nestjs/swagger";
import { createErrorSchema } from "../http/error.schema.js";
import { MatchType } from "../lexicon/match-type.js";
import { MAX_BODY_BYTES, sketchRequestSchema, sketchResultSchema } from "./sketch.schemas.js";
import { SketchService } from "./sketch.service.js";

function ApiError(status, errorCode, description) {
  return ApiResponse({ status, description, standardSchema: createErrorSchema(errorCode) });
}

@Controller("sketch")
@Dependencies(SketchService)
export class SketchController {
  #sketchService;

  constructor(sketchService) {
    this.#sketchService = sketchService;
  }

  @Post()
  @HttpCode(200)
  @Bind(Body({ schema: sketchRequestSchema }))
  @ApiBody({ standardSchema: sketchRequestSchema })
  @ApiResponse({ status: 200, description: "The sketch.", standardSchema: sketchResultSchema })
  @ApiError(400, "rejected", "The body is malformed, or the word is empty or too long.")
  @ApiError(404, "not_found", "The word has no picture and cannot be lettered.")
  @ApiError(413, "rejected", `The body exceeds ${MAX_BODY_BYTES} bytes.`)
  @ApiError(422, "rejected", "The word is a slur or an explicit sexual word.")
  @ApiError(429, "unavailable", "The client exceeded the rate limit.")
  @ApiError(503, "unavailable", "The database is unreachable.")
  async createSketch({ word, variant = 0, language }) {
    const { matchType, svgPath, fills, variantCount } = await this.#sketchService.createSketch(
      word,
      variant,
      language
    );
    if (matchType === MatchType.REJECTED) throw new UnprocessableEntityException();
    if (matchType === MatchType.NOT_FOUND) throw new NotFoundException();
    return { word, svgPath, fills, variantCount };
  }
}
