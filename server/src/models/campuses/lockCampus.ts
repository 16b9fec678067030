import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { Campuses } from "../../db/tables.generated";
import { notFound, Refusal } from "../../refusal";

export type StoredCampus = Selectable<Campuses>;

/** Until the transaction ends, nobody else can change the campus or choose it. */
export function lockCampus({ db }: Context, id: string): Promise<StoredCampus> {
  return db
    .selectFrom("campuses")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound("campus"));
}

export async function lockSuggestion(
  tx: Context,
  id: string,
): Promise<StoredCampus & { nearestCampusId: string }> {
  const { nearestCampusId, ...campus } = await lockCampus(tx, id);
  if (campus.status === "pending" && nearestCampusId) return { ...campus, nearestCampusId };
  throw new Refusal("conflict", "That campus has already been approved.");
}
