import { json, pgTable, text } from "drizzle-orm/pg-core";

/** Drawable subjects. `drawings` is ordered best first; a stroke is a flat [x, y, x, y] array. */
export const subjects = pgTable("subjects", {
  name: text("name").primaryKey(),
  drawings: json("drawings").notNull()
});
