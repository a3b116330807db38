/** Returns the first of `items` with the highest score, or undefined if there are none. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
