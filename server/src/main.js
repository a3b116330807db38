import { loadConfig, runMain, SetupError } from "./config.js";
import { createApp } from "./create-app.js";

await runMain(async () => {
  const config = loadConfig();
  const app = await createApp(config);
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  await app.listen(config.port, "0.0.0.0").catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new SetupError(`Port ${config.port} is in use: stop that process or change PORT.`);
  });
  console.log(`Word sketch service listening on port ${config.port}`);
});
