import { z } from "zod";
import { campusSchema } from "./campuses";
import { dateSchema, idSchema, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";

export const verificationStateSchema = z.enum(["none", "pending", "verified", "failed"]);
export type VerificationState = z.infer<typeof verificationStateSchema>;

/** The signed-in student's own account. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  dob: dateSchema,
  under18: z.boolean(),
  campusId: idSchema.nullable(),
  campus: campusSchema.nullable(),
  verification: verificationStateSchema,
  suspended: z.boolean(),
  hasPassword: z.boolean(),
  payoutAccountId: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** All that one student sees of another. */
export const publicUserSchema = z.object({
  id: idSchema,
  /** First name and last initial. */
  name: z.string(),
  photoMatched: z.boolean(),
  /** False once the account is suspended or deleted. */
  active: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

/** Unicode counts the Hangul fillers as letters, but they draw nothing. */
const VISIBLE_LETTER = /(?![\u115f\u1160\u3164\uffa0])\p{L}/u;

export const displayNameSchema = typedText(60).regex(VISIBLE_LETTER, "Tell us your name.");

export const currentPasswordSchema = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(200, "That password is too long.");

/** The date of birth is fixed after sign-up. */
export const accountChangesSchema = z.object({
  displayName: displayNameSchema.optional(),
  campusId: idSchema.nullish(),
});
export type AccountChanges = z.output<typeof accountChangesSchema>;

const deletionCheckSchema = z.object({
  blocker: z.object({ bookingId: idSchema, message: z.string() }).nullable(),
});
export type DeletionCheck = z.infer<typeof deletionCheckSchema>;

export const accountEndpoints = {
  get: { method: "get", path: "/me", summary: "Read your account", response: accountSchema },
  update: {
    method: "patch",
    path: "/me",
    summary: "Change your name or campus",
    body: accountChangesSchema,
    response: accountSchema,
  },
  checkDeletion: {
    method: "get",
    path: "/me/deletion",
    summary: "Learn why your account can't be deleted yet, if it can't",
    response: deletionCheckSchema,
  },
  delete: {
    method: "post",
    path: "/me/deletion",
    summary: "Delete your account, giving its password if it has one",
    body: z.object({ password: currentPasswordSchema.optional() }),
  },
} as const satisfies Endpoints;
