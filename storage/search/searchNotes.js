import { throwIfAborted } from "../../utils/common/abort";
import { yieldToEventLoop } from "../../utils/common/batches";
import { matchNote } from "../../utils/search/matchNote";
import { queryNotes } from "../diary/queries";

const CHARACTERS_PER_TASK = 100 * 1000;

/** Resolves to a Map from date to the result of matchNote. It holds one month of notes at a time. */
export async function searchNotes(diary, terms, signal) {
  const matches = new Map();
  let characterCount = 0;
  for (const month of diary.getState().months) {
    for (const [date, note] of await queryNotes(diary, month)) {
      throwIfAborted(signal);
      const match = matchNote(note, terms);
      if (match) matches.set(date, match);
      characterCount += note.length;
      if (characterCount >= CHARACTERS_PER_TASK) {
        characterCount = 0;
        await yieldToEventLoop();
      }
    }
  }
  return matches;
}
