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

/** `period` is a year, a month or a date. */
export function openPicture(period) {
  router.navigate(`/picture/${period}`);
}

/** `params` is empty for today, or has `date`, `edit` or `resume`. See loadEditorSessions. */
export function openEditor(params = {}) {
  router.navigate({ pathname: "/editor", params });
}
