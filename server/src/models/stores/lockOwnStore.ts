import type { Context } from "../../context";
import { Refusal } from "../../refusal";

export interface LockedStore {
  id: string;
  ownerUserId: string;
  campusId: string;
  timeZone: string;
}

/** Makes changes to one store's items and friends take turns, until the transaction ends. */
export function lockOwnStore(
  { db }: Context,
  userId: string,
  withoutOne = new Refusal("conflict", "Set up your store first."),
): Promise<LockedStore> {
  return db
    .selectFrom("stores")
    .innerJoin("campuses", "campuses.id", "stores.campusId")
    .select(["stores.id", "stores.ownerUserId", "stores.campusId", "campuses.timeZone"])
    .where("ownerUserId", "=", userId)
    .forNoKeyUpdate("stores")
    .executeTakeFirstOrThrow(() => withoutOne);
}
