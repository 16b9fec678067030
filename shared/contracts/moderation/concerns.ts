import { z } from "zod";
import { idSchema, pageOf, pageQuery, timestampSchema, typedText } from "../common";
import type { Endpoints } from "../endpoint";
import { photoSchema } from "../photos";
import { listedSchema, personSchema, reasonSchema } from "./people";
import { caseThreadSchema } from "./threads";

/** A concern is a student's report, or a message that was flagged for contact details. */
const kindParams = z.object({ kind: z.enum(["report", "flag"]) });
const concernParams = kindParams.extend({ id: idSchema });
export type ConcernRef = z.output<typeof concernParams>;
export type ConcernKind = ConcernRef["kind"];

const concernsQuery = pageQuery.extend({
  status: z.enum(["open", "resolved", "all"]).default("open"),
  /** Keeps the concerns about this student. */
  userId: idSchema.optional(),
});
export type ConcernsQuery = z.output<typeof concernsQuery>;

const concernSummarySchema = listedSchema.extend({
  about: z.enum(["user", "item", "message", "review"]),
  /** A key of REPORT_REASON_LABELS. Null for a flag. */
  reason: z.string().nullable(),
  open: z.boolean(),
  involvesUnder18: z.boolean(),
  /** Who was reported, or who sent the flagged message. */
  target: personSchema,
  /** Who reported it, or who received the flagged message. */
  other: personSchema,
});
export type ConcernSummary = z.infer<typeof concernSummarySchema>;

/** The item, message or review. Hiding it from students doesn't hide it here. */
const evidenceSchema = z.object({
  heading: z.string(),
  text: z.string(),
  photos: z.array(photoSchema),
  hidden: z.boolean(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const concernSchema = concernSummarySchema.extend({
  details: z.string(),
  evidence: evidenceSchema.nullable(),
  threads: z.array(caseThreadSchema),
  resolvedAt: timestampSchema.nullable(),
  resolvedBy: z.string().nullable(),
  resolutionNote: z.string().nullable(),
});
export type Concern = z.infer<typeof concernSchema>;

export const resolutionSchema = z.object({
  note: typedText(1000).min(1, "Note what you found and did."),
  hide: z.boolean().default(false),
});
export type Resolution = z.output<typeof resolutionSchema>;

const withReason = { method: "post", params: concernParams, body: reasonSchema } as const;

export const concernEndpoints = {
  list: {
    method: "get",
    path: "/admin/api/concerns/:kind",
    summary: "List reports or flagged messages; open ones that involve an under-18 come first",
    params: kindParams,
    query: concernsQuery,
    response: pageOf(concernSummarySchema),
  },
  get: {
    method: "get",
    path: "/admin/api/concerns/:kind/:id",
    summary: "Read a report or a flagged message",
    params: concernParams,
    response: concernSchema,
  },
  resolve: {
    method: "post",
    path: "/admin/api/concerns/:kind/:id/resolve",
    summary: "Resolve a report or a flag, and optionally hide what it is about",
    params: concernParams,
    body: resolutionSchema,
  },
  hide: {
    ...withReason,
    path: "/admin/api/concerns/:kind/:id/hide",
    summary: "Hide the item, message or review that a report or a flag is about",
  },
  unhide: {
    ...withReason,
    path: "/admin/api/concerns/:kind/:id/unhide",
    summary: "Undo the hiding of what a report or a flag is about",
  },
} as const satisfies Endpoints;
