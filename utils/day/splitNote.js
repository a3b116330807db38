const BLANK_LINE = /\n\s*\n/;
// iOS draws nothing for a text view of many thousand points. A part ends at whitespace if it can.
const PART = /[^]{1,1500}(?:\s|$)|[^]{1,1500}/gu;

/** Splits `note` into its paragraphs, and a long paragraph into parts of about 1,500 characters. */
export function splitNote(note) {
  return note
    .split(BLANK_LINE)
    .flatMap((paragraph) => paragraph.match(PART) ?? [])
    .map((part) => part.trimEnd());
}
