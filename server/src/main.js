import { runMain } from "./cli/run-main.js";
import { SetupError } from "./cli/setup-error.js";
import { appConfig } from "./config/app.config.js";
import { createApp } from "./create-app.js";

await runMain(async () => {
  const app = await createApp();
  const { port } = app.get(appConfig.KEY);
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  await app.listen(port, "0.0.0.0").catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new SetupError(`Port ${port} is in use: stop that process or change PORT.`);
  });
  console.log(`Word sketch service listening on port ${port}`);
});
