import type { Account, AccountChanges } from "@outlend/shared/contracts/users";
import type { Context } from "../../context";
import { requireUsableCampus } from "../campuses/requireUsableCampus";
import { refuseContactDetails } from "../safety/refuseContactDetails";
import { getAccount } from "./getAccount";

export async function updateAccount(
  context: Context,
  userId: string,
  changes: AccountChanges,
): Promise<Account> {
  refuseContactDetails(context, { displayName: changes.displayName });
  if (changes.campusId) await requireUsableCampus(context, changes.campusId);

  if (Object.keys(changes).length > 0) {
    await context.db
      .updateTable("users")
      .set(changes)
      .where("id", "=", userId)
      .where("deletedAt", "is", null)
      .execute();
  }
  return getAccount(context, userId);
}
