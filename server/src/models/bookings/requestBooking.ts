import type { Checkout } from "@outlend/shared/contracts/bookings";
import { summariseCard } from "@outlend/shared/contracts/cards";
import assert from "node:assert";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { claimHold } from "../payments/placeHold";
import { claimDeposit } from "../payments/renewDeposit";
import { withCardHolds } from "../payments/withCardHolds";
import { agreeTerms } from "./agreeTerms";
import { findBooking } from "./bookingRow";
import { newHandoverCode } from "./handOver";
import { saveBooking } from "./saveBooking";
import { recordStep } from "./takeStep";

/** Gives the booking's id. Every try with the same key gives the same booking. */
export async function requestBooking(
  context: Context,
  borrowerId: string,
  idempotencyKey: string,
  checkout: Checkout,
): Promise<string> {
  const findEarlier = (): Promise<string | undefined> =>
    findByKey(context, borrowerId, idempotencyKey, checkout);
  try {
    return (await findEarlier()) ?? (await book(context, borrowerId, idempotencyKey, checkout));
  } catch (error) {
    // A twin of this request may have got there first.
    const twin = await findEarlier();
    if (twin) return twin;
    throw error;
  }
}

async function findByKey(
  { db }: Context,
  borrowerId: string,
  idempotencyKey: string,
  checkout: Checkout,
): Promise<string | undefined> {
  const fields = ["itemId", "startDate", "endDate"] as const;
  const earlier = await db
    .selectFrom("bookings")
    .select(["id", ...fields])
    .where("borrowerId", "=", borrowerId)
    .where("idempotencyKey", "=", idempotencyKey)
    .executeTakeFirst();
  if (earlier && fields.some((field) => earlier[field] !== checkout[field])) {
    throw new Refusal("conflict", "That Idempotency-Key belongs to a different request.");
  }
  return earlier?.id;
}

async function book(
  context: Context,
  borrowerId: string,
  idempotencyKey: string,
  checkout: Checkout,
): Promise<string> {
  const terms = await agreeTerms(context, borrowerId, checkout);
  const { brand: cardBrand, last4: cardLast4 } = summariseCard(checkout.card);
  const payment = {
    ...terms,
    attempt: `${checkout.itemId}-${idempotencyKey}`,
    card: checkout.card,
  };

  return withCardHolds(context, payment, ({ rental, deposit }) =>
    inTransaction(context, async (tx) => {
      assert(rental, "A published item has a price");
      // The gateway took a while. The dates, the listing or a party may have gone meanwhile.
      await lockRows(tx, "users", [borrowerId, terms.listerId]);
      await lockRows(tx, "items", [checkout.itemId]);
      await agreeTerms(tx, borrowerId, checkout);

      await claimHold(tx, rental);
      const { id } = await tx.db
        .insertInto("bookings")
        .values({
          ...terms,
          idempotencyKey,
          state: "requested",
          cardBrand,
          cardLast4,
          paymentId: rental.id,
          handoverCode: newHandoverCode(),
          createdAt: tx.clock.now(),
        })
        .returning("id")
        .executeTakeFirstOrThrow();

      const booking = await findBooking(tx, id);
      await saveBooking(tx, booking, await claimDeposit(tx, deposit));
      await recordStep(tx, booking, { step: "request", actor: "borrower" });
      return id;
    }),
  );
}
