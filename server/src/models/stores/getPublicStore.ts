import type { PublicStore } from "@outlend/shared/contracts/stores";
import type { Context } from "../../context";
import { notFound } from "../../refusal";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";
import { listerShownTo } from "./listerShownTo";
import { itemCount, STORE_COLUMNS } from "./storeColumns";

export async function getPublicStore(
  { db }: Context,
  viewerId: string,
  storeId: string,
): Promise<PublicStore> {
  const store = await db
    .selectFrom("stores")
    .select(STORE_COLUMNS)
    .select((eb) => publicUserJson(eb.ref("stores.ownerUserId")).as("lister"))
    .select(itemCount("live").as("itemCount"))
    .where("stores.id", "=", storeId)
    .where((eb) => listerShownTo(viewerId, eb.ref("stores.ownerUserId")))
    .executeTakeFirstOrThrow(() => notFound("store"));
  return { ...store, lister: toPublicUser(store.lister), createdAt: store.createdAt.toISOString() };
}
