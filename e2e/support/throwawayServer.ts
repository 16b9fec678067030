import { migrate } from "@outlend/server/src/db/migrate";
import { createLogger } from "@outlend/server/src/services/logger";
import { createDatabase, dropDatabase } from "@outlend/server/test/support/databases";
import { startServer } from "@outlend/server/test/support/testServer";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** The real server on a new database, or a copy of a migrated one. Stopping it leaves nothing. */
export async function startThrowawayServer(template, environment = {}) {
  const database = `outlend_test_${randomUUID().replaceAll("-", "")}`;
  const PHOTO_FOLDER = mkdtempSync(path.join(tmpdir(), "outlend-photos-"));
  const DATABASE_URL = await createDatabase(database, template);
  if (!template) await migrate(DATABASE_URL, createLogger("error"));
  const server = await startServer({ DATABASE_URL, PHOTO_FOLDER, ...environment });

  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(database);
      rmSync(PHOTO_FOLDER, { recursive: true });
    },
  };
}
