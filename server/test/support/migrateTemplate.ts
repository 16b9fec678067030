import { migrate } from "../../src/db/migrate";
import { runCommand } from "../../src/scripts/runCommand";
import { createLogger } from "../../src/services/logger";

// Its own process, because Jest cannot load node-pg-migrate.
runCommand(async () => {
  await migrate(process.argv[2], createLogger("error"));
});
