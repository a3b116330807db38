import { runMain } from "./cli/run-main.js";
import { useApplicationContext } from "./cli/use-application-context.js";
import { DatabaseSetupService } from "./database/database-setup.service.js";
import { DatabaseModule } from "./database/database.module.js";

await runMain(async () => {
  const seededDatasets = await useApplicationContext(DatabaseModule, (context) =>
    context.get(DatabaseSetupService).setUpDatabase()
  );
  const seconds = process.uptime().toFixed(1);
  console.log(
    seededDatasets.length > 0
      ? `Seeded ${seededDatasets.join(" and ")} in ${seconds} s`
      : "The database is up to date"
  );
});
