import { z } from "zod";
import { CARD_PROBLEMS } from "../rules/bookingActions";
import { DEADLINE_KINDS } from "../rules/bookingDeadlines";
import {
  BOOKING_ACTIONS,
  BOOKING_ACTORS,
  BOOKING_ROLES,
  BOOKING_STATES,
  BOOKING_STEPS,
} from "../rules/bookingStates";
import { cardSummarySchema } from "./cards";
import { dateSchema, idSchema, minorSchema, timestampSchema } from "./common";
import { colourSchema, sizeSchema } from "./items";
import { photoSchema } from "./photos";
import { reviewSchema } from "./reviews";
import { publicUserSchema } from "./users";

export const bookingStateSchema = z.enum(BOOKING_STATES);

/** The listing's wording when the request was made. */
export const agreedDetailsSchema = z.object({
  description: z.string(),
  careNote: z.string(),
  label: z.string(),
  size: sizeSchema,
  colour: colourSchema,
});

/** `describeStep` words it. */
export const bookingEventSchema = z.object({
  step: z.enum(BOOKING_STEPS),
  actor: z.enum(BOOKING_ACTORS),
  /** The state that it led to. */
  state: bookingStateSchema,
  /** Why, where the step doesn't say. Otherwise empty. */
  note: z.string(),
  createdAt: timestampSchema,
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

/** A booking as one of its two parties sees it in a list. */
export const bookingSummarySchema = z.object({
  id: idSchema,
  state: bookingStateSchema,
  /** The caller's side. */
  role: z.enum(BOOKING_ROLES),
  itemId: idSchema,
  borrowerId: idSchema,
  listerId: idSchema,
  otherParty: publicUserSchema,
  itemTitle: z.string(),
  coverUrl: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  /** That of the item's campus. Show `startsAt` and `dueAt` in it. */
  timeZone: z.string(),
  startsAt: timestampSchema,
  dueAt: timestampSchema,
  /** When the borrower said "Returned". */
  returnClaimedAt: timestampSchema.nullable(),
  meetingPlace: z.string(),
  currency: z.string(),
  rentalMinor: minorSchema,
  depositMinor: minorSchema,
  totalMinor: minorSchema,
  needsYou: z.boolean(),
  /** The main button. Null when the next move isn't the caller's. */
  nextAction: z.enum(BOOKING_ACTIONS).nullable(),
  /** For "time left". */
  deadline: z.object({ kind: z.enum(DEADLINE_KINDS), at: timestampSchema }).nullable(),
  createdAt: timestampSchema,
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

export const bookingSchema = bookingSummarySchema.extend({
  /** Where things stand and what happens next, in a sentence or two for the caller. */
  guidance: z.string(),
  /** Every button to show. Both `claimReturn` and `confirmReturn` call the `return` endpoint. */
  actions: z.array(z.enum(BOOKING_ACTIONS)),
  /** False after a block, or once either party is suspended or deleted. */
  canMessage: z.boolean(),
  /** Oldest first. */
  timeline: z.array(bookingEventSchema),
  /** As agreed. Later edits to the listing don't reach it. */
  item: agreedDetailsSchema.extend({
    title: z.string(),
    photos: z.array(photoSchema),
    pricePerDayMinor: minorSchema,
  }),
  storeId: idSchema,
  /** Our reference for the rental's payment. It changes if the card does before the accept. */
  paymentId: idSchema,
  days: z.int(),
  /** Rental money given back, by a cancellation or a ruling. */
  refundMinor: minorSchema,
  /** Deposit money that a moderator gave to the lister. */
  awardMinor: minorSchema,
  /** What the borrower gets back if the caller cancels now. Null if nothing was charged yet. */
  cancelRefundMinor: minorSchema.nullable(),
  /** The lister has accepted, and the payment is still being confirmed. */
  processing: z.boolean(),
  /** Why the borrower has to give another card. */
  cardProblem: z.enum(CARD_PROBLEMS).nullable(),
  codeLocked: z.boolean(),
  reviews: z.object({
    canPost: z.boolean(),
    mine: reviewSchema.nullable(),
    /** Null until it is revealed. */
    theirs: reviewSchema.nullable(),
    /** They have posted, and it shows once the caller has too. */
    theirsWaiting: z.boolean(),
  }),

  // Only for the borrower.
  card: cardSummarySchema.optional(),

  // Only for the lister.
  handoverCode: z.string().optional(),
  commissionMinor: minorSchema.optional(),
  friendShareMinor: minorSchema.optional(),
  runnerShareMinor: minorSchema.optional(),
  friendLabel: z.string().nullable().optional(),
});
export type Booking = z.infer<typeof bookingSchema>;
