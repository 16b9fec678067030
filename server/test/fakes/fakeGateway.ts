import type { Card } from "@outlend/shared/contracts/cards";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Clock } from "../../src/services/clock";
import type {
  GatewayAnswer,
  GatewayOperation,
  MoneyRequest,
  PaymentGateway,
} from "../../src/services/payments/paymentGateway";
import { FakeGatewayBooks, type Books, type Fault } from "./fakeGatewayBooks";

const REFUSED_CARD_TOKEN = "card_refused";

export interface GatewayTotals {
  /** On holds that are neither captured, voided nor lapsed. */
  heldMinor: number;
  capturedMinor: number;
  refundedMinor: number;
  paidOutMinor: number;
}

/** Approves every card but those ending 0002. Its holds lapse by the clock. */
export class FakeGateway implements PaymentGateway {
  readonly holdDays = 7;
  readonly books: FakeGatewayBooks;

  constructor(
    databaseUrl: string,
    private readonly clock: Clock,
  ) {
    this.books = new FakeGatewayBooks(databaseUrl);
  }

  saveCard({ number }: Card): Promise<GatewayAnswer> {
    const token = number.endsWith("0002") ? REFUSED_CARD_TOKEN : `card_${randomUUID()}`;
    return this.answer("saveCard", randomUUID(), async () => token);
  }

  saveBankAccount(): Promise<GatewayAnswer> {
    return this.answer("saveBankAccount", randomUUID(), async () => `account_${randomUUID()}`);
  }

  authorise(request: MoneyRequest & { cardToken: string }): Promise<GatewayAnswer> {
    return this.answer("authorise", request.key, (books) => this.hold(books, request));
  }

  renew(request: MoneyRequest & { cardToken: string }): Promise<GatewayAnswer> {
    return this.answer("renew", request.key, (books) => this.hold(books, request));
  }

  capture({ key, holdId, amountMinor }: MoneyRequest & { holdId: string }): Promise<GatewayAnswer> {
    return this.answer("capture", key, async (books) => {
      const { numUpdatedRows } = await books
        .updateTable("holds")
        .set({ capturedMinor: amountMinor, open: false })
        .where("id", "=", holdId)
        .where("open", "=", true)
        .where("lapsesAt", ">", this.clock.now())
        .where("amountMinor", ">=", amountMinor)
        .executeTakeFirst();
      return numUpdatedRows ? `capture_${randomUUID()}` : null;
    });
  }

  async void({ key, holdId }: { key: string; holdId: string }): Promise<void> {
    await this.answer("void", key, async (books) => {
      await books.updateTable("holds").set({ open: false }).where("id", "=", holdId).execute();
      return holdId;
    });
  }

  refund({ key, holdId, amountMinor }: MoneyRequest & { holdId: string }): Promise<GatewayAnswer> {
    return this.answer("refund", key, async (books) => {
      const refundedMinor = sql<number>`"refundedMinor" + ${amountMinor}`;
      const { numUpdatedRows } = await books
        .updateTable("holds")
        .set({ refundedMinor })
        .where("id", "=", holdId)
        .where("capturedMinor", ">=", refundedMinor)
        .executeTakeFirst();
      return numUpdatedRows ? `refund_${randomUUID()}` : null;
    });
  }

  payOut({
    key,
    accountId,
    amountMinor,
  }: MoneyRequest & { accountId: string }): Promise<GatewayAnswer> {
    return this.answer("payOut", key, async (books) => {
      const id = `payout_${randomUUID()}`;
      await books.insertInto("payouts").values({ id, accountId, amountMinor }).execute();
      return id;
    });
  }

  /** Makes an operation go wrong, in every server process, for so many calls or until `recover`. */
  async misbehave(operation: GatewayOperation, fault: Fault, callsLeft = Infinity): Promise<void> {
    await (
      await this.books.open()
    )
      .insertInto("faults")
      .values({ operation, fault, callsLeft })
      .onConflict((conflict) => conflict.column("operation").doUpdateSet({ fault, callsLeft }))
      .execute();
  }

  async recover(): Promise<void> {
    await (await this.books.open()).deleteFrom("faults").execute();
  }

  async totals(): Promise<GatewayTotals> {
    const live = sql`open and "lapsesAt" > ${this.clock.now()}`;
    const paidOut = sql`select sum("amountMinor") from fake_gateway.payouts`;
    return (await this.books.open())
      .selectFrom("holds")
      .select([
        sql<number>`coalesce(sum("amountMinor") filter (where ${live}), 0)::int`.as("heldMinor"),
        sql<number>`coalesce(sum("capturedMinor"), 0)::int`.as("capturedMinor"),
        sql<number>`coalesce(sum("refundedMinor"), 0)::int`.as("refundedMinor"),
        sql<number>`coalesce((${paidOut}), 0)::int`.as("paidOutMinor"),
      ])
      .executeTakeFirstOrThrow();
  }

  close(): Promise<void> {
    return this.books.close();
  }

  private async hold(
    books: Books,
    request: MoneyRequest & { cardToken: string },
  ): Promise<string | null> {
    if (request.cardToken === REFUSED_CARD_TOKEN) return null;
    const id = `hold_${randomUUID()}`;
    const lapsesAt = later(this.clock.now(), this.holdDays * DAY_MS);
    const amounts = { amountMinor: request.amountMinor, capturedMinor: 0, refundedMinor: 0 };
    await books
      .insertInto("holds")
      .values({ id, ...amounts, open: true, lapsesAt })
      .execute();
    return id;
  }

  private async answer(
    operation: GatewayOperation,
    key: string,
    work: (books: Books) => Promise<string | null>,
  ): Promise<GatewayAnswer> {
    const trouble = await (
      await this.books.open()
    )
      .updateTable("faults")
      .set((eb) => ({ callsLeft: eb("callsLeft", "-", 1) }))
      .where("operation", "=", operation)
      .where("callsLeft", ">", 0)
      .returning("fault")
      .executeTakeFirst();
    const fault = trouble?.fault;

    const arrives = fault !== "fail" && fault !== "hang";
    const id =
      arrives && (await this.books.once(key, fault === "refuse" ? async () => null : work));

    if (fault === "hang" || fault === "workThenHang") await new Promise(() => {});
    if (fault === "fail" || fault === "workThenFail") throw new Error("The gateway is down");
    return id ? { approved: true, id } : { approved: false };
  }
}
