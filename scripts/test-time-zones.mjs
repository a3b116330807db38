// Runs the tests in test/dates/ once in each time zone.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const TIME_ZONES = [
  "UTC",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "America/Santiago",
  "Europe/Berlin"
];

const jestPath = createRequire(import.meta.url).resolve("jest/bin/jest");

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  const { status } = spawnSync(process.execPath, [jestPath, "test/dates/", "--runInBand"], {
    env: { ...process.env, TZ: timeZone },
    stdio: "inherit"
  });
  if (status !== 0) process.exitCode = 1;
}
