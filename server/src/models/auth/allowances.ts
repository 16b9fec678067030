import { later } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { fingerprint } from "./secrets";

/** How often one account, email or address may do something, across all server processes. */
export interface Allowance {
  name: string;
  limit: number;
  windowMs: number;
  message: string;
}

const keyOf = (allowance: Allowance, who: string): string =>
  `${allowance.name}:${fingerprint(who)}`;

/** Counts one use, and refuses past the limit. Call it outside a transaction that may roll back. */
export async function spendAllowance(
  { db, clock }: Context,
  allowance: Allowance,
  who: string,
): Promise<void> {
  const resetsAt = later(clock.now(), allowance.windowMs);
  const lapsed = sql`allowances.resets_at <= ${clock.now()}`;
  const { spent } = await db
    .insertInto("allowances")
    .values({ key: keyOf(allowance, who), spent: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        spent: sql`case when ${lapsed} then 1 else allowances.spent + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else allowances.resets_at end`,
      }),
    )
    .returning("spent")
    .executeTakeFirstOrThrow();
  if (spent > allowance.limit) throw new Refusal("too_many_requests", allowance.message);
}

export async function restoreAllowance(
  { db }: Context,
  allowance: Allowance,
  who: string,
): Promise<void> {
  await db.deleteFrom("allowances").where("key", "=", keyOf(allowance, who)).execute();
}
