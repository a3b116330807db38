import { MOODS } from "../../constants/pencils";

/** Returns `{ mood, dayCount }` for every mood, worst first. */
export function countMoods(days) {
  return MOODS.map((mood) => ({
    mood,
    dayCount: days.filter(({ entry }) => entry.mood === mood).length
  }));
}
