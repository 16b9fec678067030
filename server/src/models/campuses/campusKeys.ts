import type { Campus } from "@outlend/shared/contracts/campuses";
import type { Database } from "../../db/connection";
import { normalWords } from "./names";

type Named = Pick<Campus, "name" | "locality" | "region">;

/** The same for two records of one campus, however each is cased, spaced or punctuated. */
export function campusKey({ name, locality, region }: Named): string {
  return [name, locality, region].map((text) => normalWords(text).join("")).join("|");
}

/** Call before a campus is renamed or merged away, so that no list adds it back as it was. */
export async function retireKey(db: Database, campus: Named): Promise<void> {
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
