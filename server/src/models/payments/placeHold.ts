import { DAY_MS, later, MINUTE_MS } from "@outlend/shared/rules/dates";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import { Refusal } from "../../refusal";
import { askGateway } from "./askGateway";

export type Hold = Selectable<DB["holds"]>;

/** Time for a retry to pick a hold up, before it is taken as abandoned. */
const UNCLAIMED_HOLD_MS = 10 * MINUTE_MS;

type HoldRequest = Pick<Hold, "attempt" | "amountMinor" | "currency" | "cardToken" | "renews">;

/** Holds an amount on a card, once for each `attempt`. Unless it is claimed, the hold is voided. */
export async function placeHold(context: Context, request: HoldRequest): Promise<Hold> {
  const now = context.clock.now();
  const hold = await context.db
    .insertInto("holds")
    .values({
      ...request,
      expiresAt: later(now, context.payments.holdDays * DAY_MS),
      tryAt: later(now, UNCLAIMED_HOLD_MS),
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict
        .column("attempt")
        .where(sql<boolean>`not unwanted`)
        .doUpdateSet({ tryAt: sql`case when not holds.claimed then excluded.try_at end` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return withAnswer(context, hold);
}

/** The hold, once the gateway has said yes or no to it. */
export async function withAnswer(context: Context, hold: Hold): Promise<Hold> {
  if (hold.status !== "asked") return hold;

  const { id, amountMinor, currency, cardToken, renews } = hold;
  const request = { key: id, amountMinor, currency, cardToken };
  const answer = await askGateway(context, (gateway) =>
    renews ? gateway.renew({ ...request, holdId: renews }) : gateway.authorise(request),
  );
  const outcome: Partial<Hold> = answer.approved
    ? { status: "held", gatewayId: answer.id }
    : { status: "refused", unwanted: true, tryAt: null };
  await context.db
    .updateTable("holds")
    .set(outcome)
    .where("id", "=", id)
    .where("status", "=", "asked")
    .execute();
  return { ...hold, ...outcome };
}

/** Keeps a hold from being voided. Call it in the transaction that puts the hold on a booking. */
export async function claimHold({ db }: Context, hold: Hold): Promise<void> {
  const claimed = await db
    .updateTable("holds")
    .set({ claimed: true, tryAt: null })
    .where("id", "=", hold.id)
    .where("unwanted", "=", false)
    .returning("id")
    .executeTakeFirst();
  if (!claimed) throw new Refusal("conflict", "That payment was called off. Try again.");
}
