import { sql } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { moveSavedSearches } from "../saved/moveSavedSearches";

/** Moves everything at a campus to another, and deletes it. Items follow their stores. */
export async function replaceCampus(tx: Context, id: string, withId: string): Promise<void> {
  const { db } = tx;
  await lockRows(tx, "users", sql`(select id from users where campus_id = ${id})`);
  await db.updateTable("users").set({ campusId: withId }).where("campusId", "=", id).execute();
  await db.updateTable("stores").set({ campusId: withId }).where("campusId", "=", id).execute();
  await db
    .updateTable("campuses")
    .set({ nearestCampusId: withId })
    .where("nearestCampusId", "=", id)
    .execute();
  await moveSavedSearches(tx, id, withId);
  await db.deleteFrom("campuses").where("id", "=", id).execute();
}
