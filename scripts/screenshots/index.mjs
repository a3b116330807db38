// Usage: npm run screenshots [-- PATTERN]. PATTERN is a regular expression for "variant/scene".
import { readdirSync } from "node:fs";
import pLimit from "p-limit";
import { startDevStack } from "../../test/browser/support/devStack.mjs";
import { PHONES, launchBrowser, openPhonePage } from "../../test/browser/support/phonePage.mjs";

const SCENE_DIRECTORY = new URL("scenes/", import.meta.url);
const DEFAULT_TIME = "2026-10-22T20:14";
const SETTLE_MS = 700;
const CONCURRENCY = 3;
const TRANSLATED_LOCALES = ["es-ES", "pt-BR", "fr-FR", "de-DE", "ja-JP", "ko-KR", "zh-CN"];

const isEnglishScene = (scene) => !scene.isTranslated;
const isMainScene = (scene) => scene.isMain;
const isTranslatedScene = (scene) => scene.isTranslated;

const VARIANTS = [
  { name: "light", hasScene: isEnglishScene },
  { name: "dark", hasScene: isEnglishScene, options: { colorScheme: "dark" } },
  { name: "320x568", hasScene: isMainScene, options: { phone: PHONES.small } },
  { name: "430x932", hasScene: isMainScene, options: { phone: PHONES.large } },
  { name: "font-scale-1.5", hasScene: isMainScene, scenario: "font-scale-1.5" },
  {
    name: "320x568-font-scale-2",
    hasScene: isMainScene,
    scenario: "font-scale-2",
    options: { phone: PHONES.small }
  },
  ...TRANSLATED_LOCALES.flatMap((locale) => [
    { name: locale, hasScene: isTranslatedScene, options: { locale } },
    {
      name: `${locale}-320x568`,
      hasScene: isTranslatedScene,
      options: { locale, phone: PHONES.small }
    }
  ])
];

async function captureScene(browser, appUrl, { name, scene, variant }) {
  const { options, scenario = "" } = variant;
  // Reduced motion shows the last frame of an animation without rendering the others.
  const { page, errors } = await openPhonePage(browser, {
    timezoneId: "UTC",
    reducedMotion: "reduce",
    ...options
  });
  try {
    const url = new URL(scene.path, appUrl);
    url.searchParams.set("scenarios", `${scene.scenarios},${scenario}`);
    await page.clock.setSystemTime(`${scene.time ?? DEFAULT_TIME}Z`);
    await page.goto(url.href);
    await page.getByRole("button").first().waitFor();
    await scene.prepare(page);
    await page.waitForTimeout(SETTLE_MS);
    await page.evaluate(() => document.fonts.ready);
  } catch (error) {
    console.error([`${name}: ${error.message}`, ...errors].join("\n"));
    process.exitCode = 1;
  }
  await page.screenshot({ path: `screenshots/${name}.png` });
  await page.context().close();
}

const sceneModules = await Promise.all(
  readdirSync(SCENE_DIRECTORY).map((fileName) => import(new URL(fileName, SCENE_DIRECTORY)))
);
const namedScenes = sceneModules.flatMap((sceneModule) => Object.entries(sceneModule.default));
const pattern = new RegExp(process.argv[2] ?? "");
const shots = VARIANTS.flatMap((variant) =>
  namedScenes
    .filter(([, scene]) => variant.hasScene(scene))
    .map(([sceneName, scene]) => ({ name: `${variant.name}/${sceneName}`, scene, variant }))
).filter(({ name }) => pattern.test(name));

const browser = await launchBrowser();
// A production bundle inlines the server port, so a cached one would call an earlier server.
const stack = await startDevStack(["--no-dev", "--minify", "--clear"]);
try {
  const limit = pLimit(CONCURRENCY);
  await Promise.all(shots.map((shot) => limit(captureScene, browser, stack.appUrl, shot)));
  console.log(`Wrote ${shots.length} images to screenshots/`);
} finally {
  await browser.close();
  await stack.stop();
}
