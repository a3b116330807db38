// A spreadsheet runs a cell that starts like a formula, and rewrites one such as "1/2" or "007".
// An apostrophe before it keeps it text. A cell that already starts so gets one more, so that
// removing one always gives the original. ISO dates are meant to be read as dates.
export const NEEDS_GUARD = /^(?!\d{4}-\d{2}-\d{2}$)'*(?:[=+\-@\t\r＝＋－＠]|\d[\d\s.,:/%-]*$)/;

export function removeGuard(cell) {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
