import { migrate } from "@outlend/server/src/db/migrate";
import { withDatabase } from "@outlend/server/src/db/withDatabase";
import { loadBundledCampuses } from "@outlend/server/src/models/campuses/loadBundledCampuses";
import { createDatabase, databaseExists } from "@outlend/server/test/support/databases";
import type { Logger } from "pino";
import { databaseNameIn } from "./settings";

export async function prepareDatabase(url: string, logger: Logger): Promise<void> {
  const name = databaseNameIn(url);
  if (!(await databaseExists(name))) await createDatabase(name);
  await migrate(url, logger);
  await withDatabase(url, logger, loadBundledCampuses);
}
