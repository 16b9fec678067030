import { requireMigrated } from "./db/requireMigrated";
import { withDatabase } from "./db/withDatabase";
import { openContext } from "./openContext";
import { productionServices, productionSettingsSchema } from "./productionServices";
import { runCommand } from "./scripts/runCommand";
import { serveUntilStopped } from "./serve";
import { createLogger } from "./services/logger";
import { openPhotoStorage } from "./services/photoStorage/openPhotoStorage";
import { readSettings } from "./settings";

runCommand(async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  await withDatabase(settings.DATABASE_URL, logger, requireMigrated);
  const photoStorage = await openPhotoStorage(settings.PHOTO_FOLDER, process.env);
  const context = await openContext(settings, logger, (db) =>
    productionServices(settings, db, logger, photoStorage),
  );
  await serveUntilStopped(context);
});
