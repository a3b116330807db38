import { router } from "expo-router";

/** Goes back, or to Month if the screen was opened by a deep link and has no history. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

// navigate, unlike push, ignores the second tap of a double tap.
export function openDay(date) {
  router.navigate(`/day/${date}`);
}

/** `period` is a year, a month or a date. For a year, `params` has the `mode` of its page. */
export function openPicture(period, params = {}) {
  router.navigate({ pathname: `/picture/${period}`, params });
}

/** `period` is a year or a month. */
export function openBook(period) {
  router.navigate(`/book/${period}`);
}

/** `params` is empty for today, or has `date`, `edit` or `resume`. See loadEditorSessions. */
export function openEditor(params = {}) {
  router.navigate({ pathname: "/editor", params });
}
