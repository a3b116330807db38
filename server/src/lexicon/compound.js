const MIN_PART_LENGTH = 3;

/** Returns every way to read `word` as a closed compound, longest head first. */
export function listCompoundSplits(word) {
  const splits = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    splits.push({ modifier: word.slice(0, index), head: word.slice(index) });
  }
  return splits;
}
