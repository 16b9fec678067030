import { sql } from "kysely";
import type { Database } from "../../../db/connection";
import { announceCampusChange } from "../announceCampusChange";

/** Loads a list whole or not at all. Other changes to campuses wait for it; readers don't. */
export function inListTransaction<Result>(
  db: Database,
  load: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await sql`lock table campuses in share row exclusive mode`.execute(tx);
    const result = await load(tx);
    await announceCampusChange(tx);
    return result;
  });
}
