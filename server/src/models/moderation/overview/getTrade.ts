import type { Trade, TradeDay, TradeQuery } from "@outlend/shared/contracts/moderation/overview";
import { addDays, dateAt, listDays } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import { DateTime } from "luxon";
import type { Context } from "../../../context";

export async function getTrade(context: Context, { days, timeZone }: TradeQuery): Promise<Trade> {
  const today = dateAt(context.clock.now(), timeZone);
  const dates = listDays({ startDate: addDays(today, 1 - days), endDate: today });
  // Worked out here, because PostgreSQL may not know a zone by the name that a browser gives it.
  const startOf = (date: string): Date => DateTime.fromISO(date, { zone: timeZone }).toJSDate();
  const starts = dates.map(startOf);
  const ends = dates.map((date) => startOf(addDays(date, 1)));

  const { rows } = await sql<TradeDay>`
    select day.date, totals.*
    from unnest(${dates}::date[], ${starts}::timestamptz[], ${ends}::timestamptz[])
      as day (date, starts_at, ends_at),
    lateral (
      select count(*) filter (where kind = 'rental') as rentals,
        coalesce(sum(commission_minor), 0) as commission_minor
      from ledger where created_at >= starts_at and created_at < ends_at
    ) as totals
    order by day.date`.execute(context.db);
  return { currency: context.settings.CURRENCY, days: rows };
}
