import { isValidDate } from "../../utils/dates/dates";
import { createBlankDraft, createDraftFromDay, resumeDraft } from "../../utils/editor/draft";
import { queryDay } from "./queries";

async function createSession(diary, { date, originalDate }, today) {
  const day = originalDate ? await queryDay(diary, originalDate) : null;
  const savedDraft = day ? createDraftFromDay(day, today) : createBlankDraft(date, today);
  return { savedDraft, openedDraft: savedDraft };
}

/**
 * Loads what the editor opens with, for the route parameters `date` (a blank day), `edit` (an
 * entry) and `resume` (the stored draft). Resolves to `{ requestedSession, draftSession }`: the session that
 * the parameters ask for and the one of a stored draft. Either is null if it does not apply; both
 * are null for an invalid request.
 */
export async function loadEditorSessions(diary, { date, edit, resume }, today) {
  const isValidRequest = edit
    ? isValidDate(edit) && (await diary.readEntries([edit])).length > 0
    : date === undefined || (isValidDate(date) && date <= today);
  if (!isValidRequest) return { requestedSession: null, draftSession: null };

  const requestedSession = await createSession(
    diary,
    { date: date ?? null, originalDate: edit },
    today
  );
  const storedDraft = await diary.readDraft();
  if (!storedDraft) return { requestedSession, draftSession: null };

  const draft = resumeDraft(storedDraft, today);
  const session = await createSession(diary, draft, today);
  const draftDate = draft.originalDate ?? draft.date ?? today;
  const isDraftRequested = Boolean(resume) || (edit ?? date ?? today) === draftDate;
  return {
    requestedSession: isDraftRequested ? null : requestedSession,
    draftSession: { ...session, openedDraft: draft }
  };
}
