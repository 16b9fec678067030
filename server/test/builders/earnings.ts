import { addFriend } from "../../src/models/stores/addFriend";
import { anItem } from "./items";

export const BANK_ACCOUNT = {
  accountName: "Zoe Park",
  bankCode: "110000",
  accountNumber: "000123456",
};

/** An item that the lister rents out for their friend Priya. */
export async function aFriendsItem(context, lister, { payoutSharePct = 70, ...columns } = {}) {
  const friend = await addFriend(context, lister.id, { label: "Priya", payoutSharePct });
  return anItem(context, lister, { ...columns, friendOwnerId: friend.id });
}
