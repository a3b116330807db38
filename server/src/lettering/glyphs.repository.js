import { Dependencies, Injectable } from "@nestjs/common";
import { createRowLoader } from "../database/create-row-loader.js";
import { DatabaseService } from "../database/database.service.js";
import { glyphs } from "../database/schema/glyphs.schema.js";
import { toPoints } from "../pencil/geometry.js";

@Injectable()
@Dependencies(DatabaseService)
export class GlyphsRepository {
  #glyphLoader;

  constructor({ database }) {
    this.#glyphLoader = createRowLoader(database, glyphs, "character");
  }

  /** Returns the polylines of a kana, kanji or hanzi, in the form of `language` if it has one. */
  async findPolylines(character, language) {
    const { japaneseStrokes, chineseStrokes } = (await this.#glyphLoader.load(character)) ?? {};
    const preferredStrokes = language === "zh" ? chineseStrokes : japaneseStrokes;
    return (preferredStrokes ?? chineseStrokes ?? japaneseStrokes)?.map(toPoints);
  }
}
