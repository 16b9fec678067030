import { z } from "zod";
import { MAX_MEETING_PLACE_LENGTH, meetingPlaceProblem } from "../rules/meetingPlaces";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { publicUserSchema } from "./users";

export const meetingPlaceSchema = typedText(MAX_MEETING_PLACE_LENGTH)
  .min(1, "Choose where you'll meet.")
  .superRefine((place, check) => {
    const problem = meetingPlaceProblem(place);
    if (problem) check.addIssue(problem);
  });

export const safetyConfirmedSchema = z.literal(true, "Tick each safety check to continue.");

export const reportKindSchema = z.enum(["user", "item", "message", "review"]);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const REPORT_REASON_LABELS = {
  unsafe: "Made me feel unsafe",
  sexual: "Sexual or inappropriate",
  harassment: "Bullying, threats or hate",
  off_app: "Wants to chat or pay outside Outlend",
  scam: "Looks like a scam",
  impersonation: "Pretending to be someone else",
  misleading: "Misleading or untrue",
  private_details: "Shows someone's private details",
  other: "Something else",
} as const;
export type ReportReason = keyof typeof REPORT_REASON_LABELS;

/** The reasons offered for each kind of report, the most serious first. */
export const REPORT_REASONS: Record<ReportKind, ReportReason[]> = {
  user: ["unsafe", "sexual", "harassment", "off_app", "scam", "impersonation", "other"],
  item: ["sexual", "private_details", "scam", "misleading", "off_app", "other"],
  message: ["unsafe", "sexual", "harassment", "off_app", "scam", "other"],
  review: ["harassment", "sexual", "private_details", "misleading", "other"],
};

export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const newReportSchema = z
  .object({
    kind: reportKindSchema,
    /** The id of the user, item, message or review. */
    targetId: idSchema,
    reason: z.enum(Object.keys(REPORT_REASON_LABELS) as ReportReason[], "Choose a reason."),
    details: typedText(MAX_REPORT_DETAILS_LENGTH).default(""),
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    message: "Tell us a little about what happened.",
  });
export type NewReport = z.output<typeof newReportSchema>;

export const reportReceiptSchema = z.object({
  id: idSchema,
  targetUserId: idSchema,
  status: z.enum(["open", "resolved"]),
});
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;

export const blockedUserSchema = publicUserSchema.extend({ blockedAt: timestampSchema });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

/** Someone the student has had a chat or a booking with, and the latest outfit it was about. */
export const contactSchema = publicUserSchema.extend({
  itemTitle: z.string(),
  lastDealtAt: timestampSchema,
});
export type Contact = z.infer<typeof contactSchema>;

export const safetyEndpoints = {
  report: {
    method: "post",
    path: "/reports",
    summary: "Report a user, item, message or review to the moderators",
    body: newReportSchema,
    response: reportReceiptSchema,
    status: 201,
  },
  listContacts: {
    method: "get",
    path: "/me/contacts",
    summary: "List the people you have had a chat or a booking with, latest first",
    query: pageQuery,
    response: pageOf(contactSchema),
  },
  listBlocked: {
    method: "get",
    path: "/me/blocked-users",
    summary: "List the people you have blocked",
    query: pageQuery,
    response: pageOf(blockedUserSchema),
  },
  block: {
    method: "put",
    path: "/me/blocked-users/:id",
    summary: "Block a user",
    params: idParams,
  },
  unblock: {
    method: "delete",
    path: "/me/blocked-users/:id",
    summary: "Unblock a user",
    params: idParams,
  },
} as const satisfies Endpoints;
