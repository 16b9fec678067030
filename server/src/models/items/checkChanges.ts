import type { ListingChanges } from "@outlend/shared/contracts/listings";
import { missingToPublish } from "@outlend/shared/rules/listings";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";
import { refuseContactDetails } from "../safety/refuseContactDetails";
import { hasFriend } from "../stores/hasFriend";
import type { ItemRow } from "./lockOwnItem";

/** Refuses changes that this item can't take. */
export async function checkChanges(
  context: Context,
  item: ItemRow,
  changes: ListingChanges,
): Promise<void> {
  const { title, description, careNote, label, currency, friendOwnerId, status } = changes;
  if (item.hiddenAt) {
    throw new Refusal(
      "forbidden",
      "A moderator hid this item, so it can't be changed or relisted.",
    );
  }
  if (status === "draft" && item.status !== "draft") {
    throw invalidField("status", "A published item can't go back to a draft. Pause it instead.");
  }
  if (currency !== undefined && currency !== item.currency) {
    throw invalidField("currency", `Prices here are in ${item.currency}.`);
  }
  refuseContactDetails(context, { title, description, careNote, label });
  if (friendOwnerId && !(await hasFriend(context, item.storeId, friendOwnerId))) {
    throw invalidField("friendOwnerId", "Choose one of your own friend owners.");
  }

  if ((status ?? item.status) === "draft") return;
  const missing = missingToPublish({ ...item, ...changes });
  const [firstMissing] = Object.values(missing);
  if (firstMissing) throw new Refusal("invalid_input", firstMissing, missing);
}
