import { z } from "zod";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "../common";
import type { Endpoints } from "../endpoint";
import { verificationStateSchema } from "../users";

/** A student as moderators see them in a list. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Null once the account is deleted, as is the age. */
  email: z.string().nullable(),
  age: z.int().nullable(),
  campusName: z.string().nullable(),
  verification: verificationStateSchema,
  suspended: z.boolean(),
  deleted: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** What every row of a staff list has: the time that the list is ordered by. */
export const listedSchema = z.object({ id: idSchema, listedAt: timestampSchema });

const listedPersonSchema = listedSchema.extend({ person: personSchema });
export type ListedPerson = z.infer<typeof listedPersonSchema>;

const personRecordSchema = z.object({
  person: personSchema,
  joinedAt: timestampSchema,
  ratingAvg: z.number(),
  ratingCount: z.int(),
  bookings: z.int(),
  reportsAgainst: z.int(),
  /** Bookings on which the other party reported an issue. */
  disputesAgainst: z.int(),
  reportsMade: z.int(),
  flaggedMessages: z.int(),
  suspensions: z.int(),
});
export type PersonRecord = z.infer<typeof personRecordSchema>;

const peopleQuery = pageQuery.extend({
  q: typedText(254).default(""),
  group: z.enum(["all", "suspended", "under18"]).default("all"),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

export const reasonSchema = z.object({ reason: typedText(500).min(1, "Give a reason.") });

const withReason = { method: "post", params: idParams, body: reasonSchema } as const;

export const peopleEndpoints = {
  list: {
    method: "get",
    path: "/admin/api/users",
    summary: "Search students by name, email or id, the newest first",
    query: peopleQuery,
    response: pageOf(listedPersonSchema),
  },
  get: {
    method: "get",
    path: "/admin/api/users/:id",
    summary: "Read a student's record",
    params: idParams,
    response: personRecordSchema,
  },
  suspend: { ...withReason, path: "/admin/api/users/:id/suspend", summary: "Suspend a student" },
  restore: { ...withReason, path: "/admin/api/users/:id/restore", summary: "End a suspension" },
  delete: {
    ...withReason,
    path: "/admin/api/users/:id/deletion",
    summary: "Delete an account on its owner's behalf",
  },
} as const satisfies Endpoints;
