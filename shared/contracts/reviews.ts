import { z } from "zod";
import { BOOKING_ROLES } from "../rules/bookingStates";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { publicUserSchema } from "./users";

export const MAX_REVIEW_LENGTH = 500;
const STARS_MESSAGE = "Choose from one to five stars.";

export const newReviewSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: typedText(MAX_REVIEW_LENGTH).default(""),
});
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  authorId: idSchema,
  targetId: idSchema,
  author: publicUserSchema,
  authorRole: z.enum(BOOKING_ROLES),
  /** Null on a review of a borrower: what someone borrowed is their own business. */
  itemTitle: z.string().nullable(),
  stars: z.int(),
  text: z.string(),
  /** False while only its author can see it. */
  revealed: z.boolean(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewEndpoints = {
  post: {
    method: "post",
    path: "/bookings/:id/review",
    summary: "Review the other party, once the outfit is back",
    params: idParams,
    body: newReviewSchema,
    response: reviewSchema,
    status: 201,
  },
  ofStore: {
    method: "get",
    path: "/stores/:id/reviews",
    summary: "List the reviews of a store's owner, newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(reviewSchema),
  },
} as const satisfies Endpoints;
