import type { FriendDetails, FriendOwner } from "@outlend/shared/contracts/stores";
import type { Context } from "../../context";
import { notFound } from "../../refusal";
import { FRIEND_COLUMNS, refuseRepeatedLabel } from "./friendRows";

export function updateFriend(
  { db }: Context,
  userId: string,
  friendId: string,
  details: FriendDetails,
): Promise<FriendOwner> {
  return db
    .updateTable("friendOwners")
    .set(details)
    .where("id", "=", friendId)
    .where("storeId", "=", db.selectFrom("stores").select("id").where("ownerUserId", "=", userId))
    .where("archived", "=", false)
    .returning(FRIEND_COLUMNS)
    .executeTakeFirstOrThrow(() => notFound("friend"))
    .catch(refuseRepeatedLabel);
}
