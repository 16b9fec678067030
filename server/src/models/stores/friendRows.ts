import { violates } from "../../db/failures";
import { invalidField } from "../../refusal";

export const FRIEND_COLUMNS = [
  "friendOwners.id",
  "friendOwners.storeId",
  "friendOwners.label",
  "friendOwners.payoutSharePct",
] as const;

/** Two friends with one label couldn't be told apart on a statement. */
export function refuseRepeatedLabel(error: unknown): never {
  if (!violates(error, "friend_labels_differ")) throw error;
  throw invalidField("label", "You already have a friend by that name. Add an initial.");
}
