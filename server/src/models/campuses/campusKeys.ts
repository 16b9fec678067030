import type { Campus } from "@outlend/shared/contracts/campuses";
import type { Database } from "../../db/connection";
import { CAMPUS_COLUMNS } from "./campusColumns";
import { normalSpelling } from "./names";

type Named = Pick<Campus, "name" | "locality" | "region">;

/** The same for two records of one campus, however each is cased, spaced or punctuated. */
export function campusKey({ name, locality, region }: Named): string {
  return [name, locality, region].map(normalSpelling).join("|");
}

/** The listed and then the pending campuses that share this one's key. */
export async function findByKey(db: Database, named: Named): Promise<Campus[]> {
  const inSimilarSuburbs = await db
    .selectFrom("campuses")
    .select(CAMPUS_COLUMNS)
    .where((eb) => eb(eb.fn("similarity", ["locality", eb.val(named.locality)]), ">", 0.3))
    .orderBy("status", "desc")
    .execute();
  return inSimilarSuburbs.filter((campus) => campusKey(campus) === campusKey(named));
}

/** Call before a campus is renamed or merged away, so that no list adds it back as it was. */
export async function retireKey(db: Database, campus: Campus): Promise<void> {
  // A suggestion came from no list, and its wording shouldn't keep an official row out.
  if (campus.status === "pending") return;
  await db
    .insertInto("retiredCampusKeys")
    .values({ key: campusKey(campus) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readRetiredKeys(db: Database): Promise<Set<string>> {
  const rows = await db.selectFrom("retiredCampusKeys").select("key").execute();
  return new Set(rows.map((row) => row.key));
}
