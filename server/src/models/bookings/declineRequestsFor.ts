import type { Context } from "../../context";
import { selectBookings } from "./bookingRow";
import { takeStep } from "./takeStep";

/** Declines every open request for an item that the caller has locked, so that nobody is charged. */
export async function declineRequestsFor(tx: Context, itemId: string): Promise<void> {
  const requests = await selectBookings(tx)
    .where("itemId", "=", itemId)
    .where("state", "=", "requested")
    .execute();
  const note = "The outfit is no longer listed.";
  for (const request of requests) {
    await takeStep(tx, request, { step: "decline", actor: "outlend", note });
  }
}
