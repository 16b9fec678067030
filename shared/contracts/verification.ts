import { z } from "zod";
import { timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { verificationStateSchema } from "./users";

export const IDENTITY_PHOTOS = ["selfie", "idPhoto"] as const;
export type IdentityPhoto = (typeof IDENTITY_PHOTOS)[number];

/** Where a student stands. It has no score, which would help someone tune a false photo. */
export const verificationSchema = z.object({
  status: verificationStateSchema,
  retriesLeft: z.int(),
  /** When the next retry comes back, once none are left. */
  retryAt: timestampSchema.nullable(),
  /** A moderator's words, when they turned down the latest photos. */
  rejectionReason: z.string().nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;

export const verificationDecisionSchema = z.discriminatedUnion(
  "decision",
  [
    z.object({ decision: z.literal("approve") }),
    z.object({
      decision: z.literal("reject"),
      reason: typedText(500).min(1, "Say why. The student will read it."),
    }),
  ],
  "Choose approve or reject.",
);
export type VerificationDecision = z.output<typeof verificationDecisionSchema>;

export const verificationEndpoints = {
  get: {
    method: "get",
    path: "/me/verification",
    summary: "Read your verification status and the retries you have left",
    response: verificationSchema,
  },
  submit: {
    method: "post",
    path: "/verifications",
    summary: "Have a selfie matched to a photo ID",
    files: IDENTITY_PHOTOS,
    response: verificationSchema,
    status: 201,
  },
} as const satisfies Endpoints;
