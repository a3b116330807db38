import { spawn } from "node:child_process";
import { once } from "node:events";
import getPort from "get-port";
import waitOn from "wait-on";
import { createTemporaryDatabase } from "../../../server/test/support/temporary-database.js";

const START_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Runs `npm run dev` on free ports and a temporary database. `expoArguments` go to Expo. If APP_URL
 * is set, the app that already runs there is used instead.
 */
export async function startDevStack(expoArguments = []) {
  if (process.env.APP_URL) return { appUrl: process.env.APP_URL, stop: async () => {} };

  const database = await createTemporaryDatabase();
  const [appPort, serverPort] = [await getPort(), await getPort()];
  const child = spawn("npm", ["run", "dev", "--", "--port", String(appPort), ...expoArguments], {
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_SCENARIOS: "",
      DATABASE_URL: database.url,
      PORT: String(serverPort)
    },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"]
  });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));

  const interruptChild = () => child.exitCode === null && process.kill(-child.pid, "SIGINT");
  process.once("exit", interruptChild);

  async function stop() {
    process.off("exit", interruptChild);
    interruptChild();
    await closed;
    await database.drop();
  }

  try {
    await waitOn({
      resources: [
        `http-get://localhost:${appPort}/status`,
        `http-get://127.0.0.1:${serverPort}/health`
      ],
      timeout: START_TIMEOUT_MS
    });
  } catch (error) {
    await stop();
    throw new Error(`npm run dev did not start:\n${output}`, { cause: error });
  }
  return { appUrl: `http://localhost:${appPort}`, stop };
}
