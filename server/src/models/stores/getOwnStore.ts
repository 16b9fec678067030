import type { OwnStore } from "@outlend/shared/contracts/stores";
import { jsonArrayFrom, jsonBuildObject } from "kysely/helpers/postgres";
import type { Context } from "../../context";
import { FRIEND_COLUMNS } from "./friendRows";
import { itemCount, STORE_COLUMNS } from "./storeColumns";

export async function getOwnStore({ db }: Context, userId: string): Promise<OwnStore | null> {
  const store = await db
    .selectFrom("stores")
    .select(STORE_COLUMNS)
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("friendOwners")
          .select(FRIEND_COLUMNS)
          .whereRef("friendOwners.storeId", "=", "stores.id")
          .where("archived", "=", false)
          .orderBy("label"),
      ).as("friends"),
      jsonBuildObject({
        live: itemCount("live"),
        draft: itemCount("draft"),
        paused: itemCount("paused"),
      }).as("itemCounts"),
    ])
    .where("ownerUserId", "=", userId)
    .executeTakeFirst();
  return store ? { ...store, createdAt: store.createdAt.toISOString() } : null;
}
