import type { Context } from "../../context";
import { actOnBooking } from "./actOnBooking";
import { takeStep } from "./takeStep";

export async function declineBooking(context: Context, userId: string, id: string): Promise<void> {
  await actOnBooking(context, { userId, id, action: "decline" }, (tx, booking, actor) =>
    takeStep(tx, booking, { step: "decline", actor }),
  );
}
