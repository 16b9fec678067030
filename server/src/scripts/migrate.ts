import { migrate } from "../db/migrate";
import { withDatabase } from "../db/withDatabase";
import { loadBundledCampuses } from "../models/campuses/loadBundledCampuses";
import { createLogger } from "../services/logger";
import { databaseSettingsSchema, readSettings } from "../settings";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
  const logger = createLogger("warn");
  const applied = await migrate(DATABASE_URL, logger);
  console.log(applied.length > 0 ? `Applied ${applied.join(", ")}.` : "Nothing to migrate.");

  const added = await withDatabase(DATABASE_URL, logger, loadBundledCampuses);
  if (added > 0) console.log(`Added ${added} bundled campuses.`);
});
