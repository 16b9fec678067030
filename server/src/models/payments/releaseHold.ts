import { sql } from "kysely";
import type { Context } from "../../context";
import { enqueueFor } from "../../jobs/rowJob";
import { askGateway } from "./askGateway";
import { voidHoldJob } from "./jobs";
import { withAnswer } from "./placeHold";

async function markUnwanted(context: Context, ids: string[], claimed: boolean): Promise<void> {
  const marked = await context.db
    .updateTable("holds")
    .set({ unwanted: true, tryAt: context.clock.now() })
    .where("id", "in", ids)
    .where("claimed", "=", claimed)
    .where("status", "=", "held")
    .returning("id")
    .execute();
  for (const { id } of marked) await enqueueFor(context, voidHoldJob, id);
}

/** Lets go of a booking's hold. One that was captured stays captured. */
export async function releaseHold(context: Context, id: string | null): Promise<void> {
  if (id) await markUnwanted(context, [id], true);
}

/** Lets go of new holds, but for any that this request or its twin has put on a booking. */
export function abandonHolds(context: Context, ids: string[]): Promise<void> {
  return markUnwanted(context, ids, false);
}

/** Voids a hold that was let go of, or that nothing claimed in time. */
export async function voidHold(context: Context, id: string): Promise<void> {
  const unwanted = await context.db
    .updateTable("holds")
    .set({ unwanted: true })
    .where("id", "=", id)
    .where((eb) => eb("unwanted", "=", true).or("tryAt", "<=", context.clock.now()))
    .returningAll()
    .executeTakeFirst();
  if (!unwanted) return;

  // If the first answer was lost, asking again is the only way to learn what to void.
  const { gatewayId } = await withAnswer(context, unwanted);
  if (gatewayId) {
    await askGateway(context, (gateway) => gateway.void({ key: `void-${id}`, holdId: gatewayId }));
  }
  await context.db
    .updateTable("holds")
    .set({ status: sql`case status when 'held' then 'released' else status end`, tryAt: null })
    .where("id", "=", id)
    .execute();
}
