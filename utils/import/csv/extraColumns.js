const WORDLESS_CELL = /^[\d\s.,:/-]*$/;

/** Returns a line such as "Weather: rain" for each cell of `row` in the columns `indexes`. */
export function listDetails(row, header, indexes) {
  return indexes.flatMap((index) => {
    if (header[index]) return row[index] ? `${header[index]}: ${row[index]}` : [];
    return WORDLESS_CELL.test(row[index]) ? [] : row[index];
  });
}

/** Returns the indexes of the columns of `header` that are not in `usedIndexes`. */
export function listOtherColumns(header, usedIndexes) {
  return [...header.keys()].filter((index) => !usedIndexes.includes(index));
}
