import { msg } from "@lingui/core/macro";
import { createI18n } from "../../locales/i18n";
import { launchApp, pressControl, typeText } from "../support/appDriver";
import { listSuggestions } from "../support/editorDriver";

const translate = (message) => createI18n("es").t(message);
const launchInSpanish = () =>
  launchApp({ url: "/editor", diary: { settings: { language: "es" } } });

test("a suggestion has a Spanish caption", async () => {
  await launchInSpanish();
  await typeText(translate(msg`Your line`), "Mi perro");
  expect(listSuggestions()[0]).toBe("perro");
});

test("a typed word is sent as Spanish", async () => {
  const { sketchService } = await launchInSpanish();
  await pressControl(translate(msg`Word`));
  await typeText(translate(msg`Type any word`), "garza");
  await pressControl(translate(msg`Sketch it`));
  expect(sketchService.requestSketch.mock.calls[0][0]).toMatchObject({
    word: "garza",
    language: "es"
  });
});
