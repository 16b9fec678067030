import { openContext } from "./openContext";
import { productionServices, productionSettingsSchema } from "./productionServices";
import { runCommand } from "./scripts/runCommand";
import { serveUntilStopped } from "./serve";
import { createLogger } from "./services/logger";
import { readSettings } from "./settings";

runCommand(async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const context = await openContext(settings, logger, (db) => productionServices(settings, db));
  await serveUntilStopped(context);
});
