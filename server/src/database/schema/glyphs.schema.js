import { json, pgTable, text } from "drizzle-orm/pg-core";

/**
 * Center lines of kana, kanji and hanzi, as flat [x, y, x, y] lists in a square of 1,000 units. A
 * character has a Japanese form, a Chinese form or both.
 */
export const glyphs = pgTable("glyphs", {
  character: text("character").primaryKey(),
  japaneseStrokes: json("japanese_strokes"),
  chineseStrokes: json("chinese_strokes")
});
