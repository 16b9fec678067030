import { z } from "zod";
import { campusSchema } from "./campuses";
import { dateSchema, idSchema, timestampSchema } from "./common";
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

export const accountEndpoints = {
  get: { method: "get", path: "/me", summary: "Read your account", response: accountSchema },
} as const satisfies Endpoints;
