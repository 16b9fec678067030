import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDatabase, dropDatabase } from "./databases";

/** A new database and photo folder, and the settings that name them. */
export async function throwawayStorage(template) {
  const database = `outlend_test_${randomUUID().replaceAll("-", "")}`;
  const DATABASE_URL = await createDatabase(database, template);
  const PHOTO_FOLDER = mkdtempSync(path.join(tmpdir(), "outlend-photos-"));
  return {
    environment: { DATABASE_URL, PHOTO_FOLDER },
    async remove() {
      await dropDatabase(database);
      rmSync(PHOTO_FOLDER, { recursive: true });
    },
  };
}
