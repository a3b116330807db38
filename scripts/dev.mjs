// Starts the server and Expo on the dev/ entry. Arguments are passed to `expo start`.
import { spawn } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

const SERVER_ENV_FILE = "server/.env";

function startServer() {
  if (!existsSync("server/node_modules")) {
    console.error("The server's packages are missing: run `npm ci --prefix server`.");
    return null;
  }
  // Its own process group lets one signal stop the server and its watchers.
  return spawn("npm", ["run", "--silent", "dev"], {
    cwd: "server",
    detached: true,
    stdio: ["ignore", "inherit", "inherit"]
  });
}

const serverEnv = existsSync(SERVER_ENV_FILE)
  ? parseEnv(readFileSync(SERVER_ENV_FILE, "utf8"))
  : {};
const server = startServer();
const expo = spawn("expo", ["start", "dev", "--dev-client", ...process.argv.slice(2)], {
  env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: process.env.PORT ?? serverEnv.PORT },
  stdio: "inherit"
});

// Expo reads Ctrl-C as a key press, so its exit, and not a signal, is what stops the server.
// The app keeps running if the server exits.
expo.on("exit", (exitCode) => {
  if (server?.exitCode === null && server.signalCode === null) process.kill(-server.pid, "SIGTERM");
  process.exitCode = exitCode ?? 0;
});
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill("SIGINT"));
