import { boolean, json, pgTable, text } from "drizzle-orm/pg-core";

/**
 * Drawable subjects. `drawings` is an array of {strokes, fills, isMirrorable}, best first. A fill
 * is {colors, rings}, with its usual pencil first. Strokes and rings are flat [x, y, x, y] arrays.
 * `isQuiet` marks a subject of grief, illness or distress, which gets no festive companion.
 */
export const subjects = pgTable("subjects", {
  name: text("name").primaryKey(),
  drawings: json("drawings").notNull(),
  isQuiet: boolean("is_quiet").notNull().default(false)
});
