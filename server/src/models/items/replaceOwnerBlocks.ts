import { addDays, rangesOverlap, type DateRange } from "@outlend/shared/rules/dates";
import { MAX_KEPT_DAYS_AHEAD, mergeRanges } from "@outlend/shared/rules/listings";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";

const BOOKED = "Someone has booked some of the days that you want to keep.";

/** Sets the days that the lister keeps for themselves. The item must be locked. */
export async function replaceOwnerBlocks(
  { db }: Context,
  itemId: string,
  ranges: DateRange[],
  today: string,
): Promise<void> {
  const kept = mergeRanges(ranges)
    .filter(({ endDate }) => endDate >= today)
    .map((range) => (range.startDate < today ? { ...range, startDate: today } : range));
  if (kept.some(({ endDate }) => endDate > addDays(today, MAX_KEPT_DAYS_AHEAD))) {
    throw invalidField("ownerBlocks", "Keep days up to a year ahead, or pause the item instead.");
  }

  await db
    .deleteFrom("blocks")
    .where("itemId", "=", itemId)
    .where("reason", "=", "owner")
    .execute();
  if (kept.length === 0) return;

  const booked = await db
    .selectFrom("blocks")
    .select(["startDate", "endDate"])
    .where("itemId", "=", itemId)
    .execute();
  if (kept.some((range) => booked.some((booking) => rangesOverlap(range, booking)))) {
    throw new Refusal("dates_taken", BOOKED, { ownerBlocks: BOOKED });
  }
  await db
    .insertInto("blocks")
    .values(kept.map((range) => ({ ...range, itemId, reason: "owner" })))
    .execute();
}
