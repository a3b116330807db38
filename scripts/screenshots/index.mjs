// Usage: npm run screenshots [-- PATTERN]. PATTERN is a regular expression for "variant/scene".
import { readdirSync } from "node:fs";
import pLimit from "p-limit";
import { startDevStack } from "../../test/browser/support/devStack.mjs";
import { PHONES, launchBrowser, openPhonePage } from "../../test/browser/support/phonePage.mjs";

const SCENE_DIRECTORY = new URL("scenes/", import.meta.url);
const DEFAULT_TIME = "2026-10-22T20:14";
const ANIMATION_MS = 1100;
const CONCURRENCY = 3;

const VARIANTS = {
  light: { hasAllScenes: true },
  dark: { hasAllScenes: true, colorScheme: "dark" },
  "320x568": { phone: PHONES.small },
  "430x932": { phone: PHONES.large },
  "font-scale-1.5": { scenario: "font-scale-1.5" },
  "320x568-font-scale-2": { phone: PHONES.small, scenario: "font-scale-2" }
};

async function captureScene(browser, appUrl, { name, scene, variant }) {
  const { phone, colorScheme, scenario = "" } = variant;
  const { page, errors } = await openPhonePage(browser, { phone, colorScheme, timezoneId: "UTC" });
  try {
    const url = new URL(scene.path, appUrl);
    url.searchParams.set("scenarios", `${scene.scenarios},${scenario}`);
    await page.clock.setSystemTime(`${scene.time ?? DEFAULT_TIME}Z`);
    await page.goto(url.href);
    await page.getByRole("button").first().waitFor();
    await scene.prepare(page);
    await page.waitForTimeout(ANIMATION_MS);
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
const shots = Object.entries(VARIANTS)
  .flatMap(([variantName, variant]) =>
    namedScenes
      .filter(([, scene]) => variant.hasAllScenes || scene.isMain)
      .map(([sceneName, scene]) => ({ name: `${variantName}/${sceneName}`, scene, variant }))
  )
  .filter(({ name }) => pattern.test(name));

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
