import celebrations from "./celebrations.js";
import feelings from "./feelings.js";
import health from "./health.js";
import hobbies from "./hobbies.js";
import home from "./home.js";
import meals from "./meals.js";
import nature from "./nature.js";
import people from "./people.js";
import travel from "./travel.js";
import treats from "./treats.js";
import weather from "./weather.js";
import work from "./work.js";

/**
 * The words, phrases and emoji that suggest each drawing besides its name and tags, by slug and
 * then by level. Cues are separated by whitespace, and "_" joins the words of a phrase. A cue that
 * is also a tag of the same drawing replaces that tag's weight.
 *
 * - `direct`: the line is about this subject.
 * - `related`: the drawing fits, but another one may fit better.
 * - `weak`: a hint for lines with nothing more specific.
 * - `excluded`: a tag whose usual sense in a diary is a different one.
 */
export const CUES_BY_SLUG = {
  ...feelings,
  ...weather,
  ...meals,
  ...treats,
  ...people,
  ...home,
  ...work,
  ...health,
  ...hobbies,
  ...travel,
  ...nature,
  ...celebrations
};
