import { IANAZone } from "luxon";
import { z } from "zod";
import { dateSchema, queryNumber, timestampSchema, typedText } from "../common";
import type { Endpoints } from "../endpoint";

const queueSchema = z.object({ size: z.int(), oldestAt: timestampSchema.nullable() });
export type Queue = z.infer<typeof queueSchema>;

const queuesSchema = z.object({
  verifications: queueSchema,
  failedVerifications: queueSchema,
  reports: queueSchema,
  flags: queueSchema,
  disputes: queueSchema,
  campuses: queueSchema,
});
export type Queues = z.infer<typeof queuesSchema>;

const tradeQuery = z.object({
  days: queryNumber(z.int().min(1).max(90)).default(30),
  timeZone: typedText(64)
    .refine((zone) => IANAZone.isValidZone(zone), "Name a time zone, like Australia/Sydney.")
    .default("UTC"),
});
export type TradeQuery = z.output<typeof tradeQuery>;

const tradeDaySchema = z.object({
  date: dateSchema,
  /** Rentals paid for that day. */
  rentals: z.int(),
  /** Less what refunds took back that day, so it can be negative. */
  commissionMinor: z.int(),
});
export type TradeDay = z.infer<typeof tradeDaySchema>;

const tradeSchema = z.object({ currency: z.string(), days: z.array(tradeDaySchema) });
export type Trade = z.infer<typeof tradeSchema>;

export const overviewEndpoints = {
  queues: {
    method: "get",
    path: "/admin/api/queues",
    summary: "Read each queue's size and the time of its oldest case",
    response: queuesSchema,
  },
  trade: {
    method: "get",
    path: "/admin/api/trade",
    summary: "Read rentals and commission for each day up to today",
    query: tradeQuery,
    response: tradeSchema,
  },
} as const satisfies Endpoints;
