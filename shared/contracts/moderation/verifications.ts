import { z } from "zod";
import { MATCH_DOUBTS, type MatchDoubt } from "../../rules/verification";
import { dateSchema, idParams, pageOf, pageQuery } from "../common";
import type { Endpoints } from "../endpoint";
import { listedSchema, personSchema, reasonSchema } from "./people";

const verificationsQuery = pageQuery.extend({
  status: z.enum(["pending", "failed"]).default("pending"),
});
export type VerificationsQuery = z.output<typeof verificationsQuery>;

const verificationCaseSchema = listedSchema.extend({
  person: personSchema,
  dob: dateSchema,
  /** Null when the matcher couldn't give one. */
  matchScore: z.number().nullable(),
  doubt: z.enum(Object.keys(MATCH_DOUBTS) as MatchDoubt[]).nullable(),
  /** Counts the student's tries from 1. */
  attempt: z.int(),
});
export type VerificationCase = z.infer<typeof verificationCaseSchema>;

/** Data URLs, so that there is no link to copy, cache or open without being logged. */
const identityPhotosSchema = z.object({ selfie: z.string(), idPhoto: z.string() });
export type IdentityPhotos = z.infer<typeof identityPhotosSchema>;

export const verificationCaseEndpoints = {
  list: {
    method: "get",
    path: "/admin/api/verifications",
    summary: "List the verifications that no moderator has decided, the oldest first",
    query: verificationsQuery,
    response: pageOf(verificationCaseSchema),
  },
  photos: {
    method: "get",
    path: "/admin/api/verifications/:id/photos",
    summary: "View a selfie and its ID photo, which is logged",
    params: idParams,
    response: identityPhotosSchema,
  },
  approve: {
    method: "post",
    path: "/admin/api/verifications/:id/approve",
    summary: "Approve a verification",
    params: idParams,
  },
  reject: {
    method: "post",
    path: "/admin/api/verifications/:id/reject",
    summary: "Reject a verification, with a reason that the student sees",
    params: idParams,
    body: reasonSchema,
  },
} as const satisfies Endpoints;
