import type { OwnStore, StoreDetails } from "@outlend/shared/contracts/stores";
import type { Context } from "../../context";
import { notFound } from "../../refusal";
import { requireUsableCampus } from "../campuses/requireUsableCampus";
import { refuseContactDetails } from "../safety/refuseContactDetails";
import { getOwnStore } from "./getOwnStore";

/** Sets up or edits a student's one store. Its items follow it to a new campus. */
export async function saveStore(
  context: Context,
  userId: string,
  details: StoreDetails,
): Promise<OwnStore> {
  refuseContactDetails(context, { name: details.name, bio: details.bio });
  await requireUsableCampus(context, details.campusId);
  await context.db
    .insertInto("stores")
    .values({ ...details, ownerUserId: userId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column("ownerUserId").doUpdateSet(details))
    .execute();

  const store = await getOwnStore(context, userId);
  if (!store) throw notFound("store");
  return store;
}
