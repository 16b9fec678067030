import { migrate } from "@outlend/server/src/db/migrate";
import { createLogger } from "@outlend/server/src/services/logger";
import { startServer } from "@outlend/server/test/support/testServer";
import { throwawayStorage } from "@outlend/server/test/support/throwawayStorage";

/** The real server on a new database, or a copy of a migrated one. Stopping it leaves nothing. */
export async function startThrowawayServer(template, environment = {}) {
  const storage = await throwawayStorage(template);
  if (!template) await migrate(storage.environment.DATABASE_URL, createLogger("error"));
  const server = await startServer({ ...storage.environment, ...environment });

  return {
    ...server,
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
