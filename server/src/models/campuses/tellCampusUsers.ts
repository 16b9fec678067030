import type { Context } from "../../context";
import { notify } from "../notifications/notify";
import type { StoredCampus } from "./lockCampus";

/** Tells whoever suggested the campus, and everyone whose account or store is at it. */
export async function tellCampusUsers(
  tx: Context,
  campus: StoredCampus,
  news: { title: string; body: string },
): Promise<void> {
  const users = await tx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb("campusId", "=", campus.id).or("id", "=", campus.suggestedBy))
    .union(tx.db.selectFrom("stores").select("ownerUserId as id").where("campusId", "=", campus.id))
    .execute();
  for (const { id } of users) await notify(tx, id, { ...news, topic: "account", link: "/profile" });
}
