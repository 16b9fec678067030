import {
  MAX_FRIEND_OWNERS,
  type FriendDetails,
  type FriendOwner,
} from "@outlend/shared/contracts/stores";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { FRIEND_COLUMNS, refuseRepeatedLabel } from "./friendRows";
import { lockOwnStore } from "./lockOwnStore";

export function addFriend(
  context: Context,
  userId: string,
  details: FriendDetails,
): Promise<FriendOwner> {
  return inTransaction(context, async (tx) => {
    const store = await lockOwnStore(tx, userId);
    const friends = await tx.db
      .selectFrom("friendOwners")
      .select("id")
      .where("storeId", "=", store.id)
      .where("archived", "=", false)
      .execute();
    if (friends.length >= MAX_FRIEND_OWNERS) {
      throw new Refusal("conflict", `A store can have up to ${MAX_FRIEND_OWNERS} friend owners.`);
    }
    return tx.db
      .insertInto("friendOwners")
      .values({ ...details, storeId: store.id })
      .returning(FRIEND_COLUMNS)
      .executeTakeFirstOrThrow()
      .catch(refuseRepeatedLabel);
  });
}
