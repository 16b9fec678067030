import { sql } from "kysely";
import type { Context } from "../../context";
import type { Database } from "../../db/connection";

/** By campus id. A campus that never had an outfit is absent. */
export type OutfitCounts = Map<string, number>;

/** Counts the outfits that Browse shows at these campuses, or else at all of them. */
export async function countOutfits(db: Database, campusIds?: string[]): Promise<OutfitCounts> {
  const { rows } = await sql<{ campusId: string; outfits: number }>`
    select campus_id, sum(change) as outfits from (
      select campus_id, change from campus_outfit_changes
      union all
      select stores.campus_id, -1 from users
      join stores on stores.owner_user_id = users.id
      join items on items.store_id = stores.id
      where users.suspended and items.status = 'live'
    ) as changes
    where ${campusIds ? sql`campus_id = any(${campusIds})` : sql`true`}
    group by campus_id`.execute(db);
  return new Map(rows.map((row) => [row.campusId, row.outfits]));
}

/** Replaces each campus's changes with their sum, so that counting stays a matter of a few rows. */
export async function foldOutfitChanges({ db }: Pick<Context, "db">): Promise<void> {
  await sql`
    with folded as (
      delete from campus_outfit_changes
      where campus_id in (select campus_id from campus_outfit_changes group by 1 having count(*) > 1)
      returning campus_id, change
    )
    insert into campus_outfit_changes
    select campus_id, sum(change) from folded group by campus_id having sum(change) <> 0`.execute(
    db,
  );
}
