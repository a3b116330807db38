import { screen, within } from "@testing-library/react-native";
import { TODAY, launchApp, pressControl, typeText } from "./appDriver";
import { createEntry, readStoredDiary } from "./diaryFixtures";

export const V_STROKE = [
  [20, 20],
  [80, 120],
  [140, 20]
];

export const getButton = (name) => screen.getByRole("button", { name });

/** Opens the editor with a line, on the tab `name`. Resolves to the services. */
export async function openTab(name, launchOptions) {
  const services = await launchApp({ url: "/editor", ...launchOptions });
  await typeText("Your line", "A day");
  await pressControl(name);
  return services;
}

/** Opens the editor on today's entry, which has the user `sketch` or else the library's cloud. */
export function editToday(sketch) {
  const diary = {
    entries: [createEntry(TODAY, "A day", sketch?.id)],
    sketches: sketch ? [sketch] : []
  };
  return launchApp({ diary, url: `/editor?edit=${TODAY}` });
}

export function listSuggestions() {
  const tiles = within(screen.getByTestId("suggestions")).getAllByRole("button");
  return tiles.map((tile) => tile.props.accessibilityLabel);
}

/** Presses Save and resolves to the stored diary. */
export async function saveAndRead({ keyValueStore }) {
  await pressControl("Save");
  return readStoredDiary(keyValueStore);
}
