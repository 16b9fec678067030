import { z } from "zod";
import { BOOKING_ISSUES } from "../../rules/bookingIssues";
import { rulingSchema } from "../bookings";
import { bookingSchema, bookingStateSchema } from "../bookingViews";
import { idParams, idSchema, minorSchema, pageOf, pageQuery, timestampSchema } from "../common";
import type { Endpoints } from "../endpoint";
import { photoSchema } from "../photos";
import { listedSchema, personSchema, reasonSchema } from "./people";
import { caseThreadSchema } from "./threads";

const disputesQuery = pageQuery.extend({ status: z.enum(["open", "ruled"]).default("open") });
export type DisputesQuery = z.output<typeof disputesQuery>;

const listedBookingSchema = listedSchema.extend({
  itemTitle: z.string(),
  state: bookingStateSchema,
  currency: z.string(),
  rentalMinor: minorSchema,
  depositMinor: minorSchema,
  involvesUnder18: z.boolean(),
  borrower: personSchema,
  lister: personSchema,
});
export type ListedBooking = z.infer<typeof listedBookingSchema>;

/** One party's side of a dispute. */
const statementSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  reason: z.enum(BOOKING_ISSUES),
  details: z.string(),
  photos: z.array(photoSchema),
  createdAt: timestampSchema,
});
export type Statement = z.infer<typeof statementSchema>;

/** A transfer, with its ledger row's shares once the gateway has confirmed it. */
const movementSchema = z.object({
  id: idSchema,
  kind: z.enum(["rental", "refund", "award", "payout"]),
  status: z.enum(["pending", "done", "refused"]),
  amountMinor: minorSchema,
  commissionMinor: z.int().nullable(),
  runnerShareMinor: z.int().nullable(),
  friendShareMinor: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Movement = z.infer<typeof movementSchema>;

const bookingFileSchema = bookingSchema
  .pick({
    timeline: true,
    item: true,
    startDate: true,
    endDate: true,
    meetingPlace: true,
    refundMinor: true,
    awardMinor: true,
    cardProblem: true,
  })
  .extend({
    ...listedBookingSchema.omit({ listedAt: true }).shape,
    friendSharePct: z.int(),
    /** Set while it is in the disputes queue. */
    caseOpenedAt: timestampSchema.nullable(),
    handedOver: z.boolean(),
    canConfirmReturn: z.boolean(),
    statements: z.array(statementSchema),
    movements: z.array(movementSchema),
    threads: z.array(caseThreadSchema),
  });
export type BookingFile = z.infer<typeof bookingFileSchema>;

export const bookingFileEndpoints = {
  disputes: {
    method: "get",
    path: "/admin/api/disputes",
    summary: "List the bookings that need a moderator, or those already ruled on",
    query: disputesQuery,
    response: pageOf(listedBookingSchema),
  },
  ofUser: {
    method: "get",
    path: "/admin/api/users/:id/bookings",
    summary: "List a student's bookings on both sides, the newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(listedBookingSchema),
  },
  get: {
    method: "get",
    path: "/admin/api/bookings/:id",
    summary: "Read everything on file about a booking",
    params: idParams,
    response: bookingFileSchema,
  },
  rule: {
    method: "post",
    path: "/admin/api/bookings/:id/ruling",
    summary: "Rule on a dispute, with a rental refund and a deposit award",
    params: idParams,
    body: rulingSchema,
  },
  confirmReturn: {
    method: "post",
    path: "/admin/api/bookings/:id/return",
    summary: "Confirm a return on the lister's behalf",
    params: idParams,
    body: reasonSchema,
  },
} as const satisfies Endpoints;
