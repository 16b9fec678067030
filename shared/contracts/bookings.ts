import { z } from "zod";
import { HANDOVER_CODE_DIGITS } from "../rules/bookingActions";
import { BOOKING_ISSUES } from "../rules/bookingIssues";
import { BOOKING_ROLES } from "../rules/bookingStates";
import { bookingSchema, bookingSummarySchema } from "./bookingViews";
import { cardSchema, digitsSchema } from "./cards";
import {
  dateSchema,
  idParams,
  idSchema,
  minorSchema,
  pageOf,
  pageQuery,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";
import { meetingPlaceSchema, safetyConfirmedSchema } from "./safety";

export const checkoutSchema = z.object({
  itemId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  meetingPlace: meetingPlaceSchema,
  safetyConfirmed: safetyConfirmedSchema,
  /** As shown, deposit included. */
  totalMinor: minorSchema,
  card: cardSchema,
});
export type Checkout = z.output<typeof checkoutSchema>;

export const MAX_ISSUE_PHOTOS = 4;

export const issueReportSchema = z.object({
  reason: z.enum(BOOKING_ISSUES, "Choose what went wrong."),
  details: typedText(1000).default(""),
  photoIds: z
    .array(idSchema)
    .max(MAX_ISSUE_PHOTOS, `Add up to ${MAX_ISSUE_PHOTOS} photos.`)
    .default([]),
});
export type IssueReport = z.output<typeof issueReportSchema>;

export const rulingSchema = z.object({
  reason: typedText(1000).min(1, "Give a reason. Both parties will read it."),
  refundMinor: minorSchema,
  awardMinor: minorSchema,
});
export type Ruling = z.output<typeof rulingSchema>;

const handoverSchema = z.object({
  code: digitsSchema(HANDOVER_CODE_DIGITS, HANDOVER_CODE_DIGITS, "Enter the four digits."),
});

export const bookingsQuery = pageQuery.extend({ role: z.enum(BOOKING_ROLES).default("borrower") });
export type BookingsQuery = z.output<typeof bookingsQuery>;

/** How many bookings need the caller, on each side. */
export const bookingCountsSchema = z.object({ borrower: z.int(), lister: z.int() });
export type BookingCounts = z.infer<typeof bookingCountsSchema>;

const KEY_MESSAGE = "Send an Idempotency-Key header, and the same one with each retry.";
const action = { method: "post", params: idParams, response: bookingSchema } as const;

export const bookingEndpoints = {
  request: {
    method: "post",
    path: "/bookings",
    summary: "Request an outfit, and hold the rental and the deposit on a card",
    headers: z.object({
      "idempotency-key": z.string(KEY_MESSAGE).pipe(typedText(255).min(1, KEY_MESSAGE)),
    }),
    body: checkoutSchema,
    response: bookingSchema,
    status: 201,
  },
  list: {
    method: "get",
    path: "/bookings",
    summary: "List your bookings: those that need you, then those under way, then the rest",
    query: bookingsQuery,
    response: pageOf(bookingSummarySchema),
  },
  counts: {
    method: "get",
    path: "/bookings/counts",
    summary: "Count the bookings that need you",
    response: bookingCountsSchema,
  },
  get: {
    method: "get",
    path: "/bookings/:id",
    summary: "Read a booking of yours",
    params: idParams,
    response: bookingSchema,
  },
  accept: { ...action, path: "/bookings/:id/accept", summary: "Accept, and charge the rental" },
  decline: { ...action, path: "/bookings/:id/decline", summary: "Decline a request" },
  cancel: {
    ...action,
    path: "/bookings/:id/cancel",
    summary: "Cancel. With `cancelRefundMinor` as shown, it is refused if the refund has changed",
    body: z.object({ cancelRefundMinor: minorSchema.nullish() }),
  },
  handover: {
    ...action,
    path: "/bookings/:id/handover",
    summary: "Enter the lister's code",
    body: handoverSchema,
  },
  newCode: { ...action, path: "/bookings/:id/new-code", summary: "Issue a new handover code" },
  return: {
    ...action,
    path: "/bookings/:id/return",
    summary: "Say that the outfit is back. Only the lister's word confirms it",
  },
  report: {
    ...action,
    path: "/bookings/:id/report",
    summary: "Report an issue, for a moderator to rule on",
    body: issueReportSchema,
  },
  replaceCard: {
    ...action,
    path: "/bookings/:id/card",
    summary: "Give another card, after the first was refused",
    body: z.object({ card: cardSchema }),
  },
} as const satisfies Endpoints;
