import { migrate } from "../db/migrate";
import { createLogger } from "../services/logger";
import { databaseSettingsSchema, readSettings } from "../settings";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
  const applied = await migrate(DATABASE_URL, createLogger("warn"));
  console.log(applied.length > 0 ? `Applied ${applied.join(", ")}.` : "Nothing to migrate.");
});
