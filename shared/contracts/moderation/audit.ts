import { z } from "zod";
import { idSchema, pageOf, pageQuery, timestampSchema } from "../common";
import type { Endpoints } from "../endpoint";

export const AUDIT_ACTION_LABELS = {
  sign_in: "Signed in",
  sign_out: "Signed out",
  change_password: "Changed their password",
  view_id_photos: "Viewed a selfie and ID",
  approve_verification: "Approved a verification",
  reject_verification: "Rejected a verification",
  view_report_thread: "Read messages for a report",
  view_flag_thread: "Read messages for a flag",
  view_dispute_thread: "Read messages for a dispute",
  view_report_message: "Viewed a reported message",
  view_flag_message: "Viewed a flagged message",
  resolve_report: "Resolved a report",
  resolve_flag: "Resolved a flag",
  hide_item: "Hid an item",
  hide_message: "Hid a message",
  hide_review: "Hid a review",
  unhide_item: "Unhid an item",
  unhide_message: "Unhid a message",
  unhide_review: "Unhid a review",
  rule_on_dispute: "Ruled on a dispute",
  confirm_return: "Confirmed a return",
  suspend_user: "Suspended an account",
  restore_user: "Restored an account",
  delete_user: "Deleted an account",
  approve_campus: "Approved a campus",
  edit_campus: "Edited a campus",
  merge_campus: "Merged a campus",
  reject_campus: "Rejected a campus",
} as const;
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

const auditActionSchema = z.enum(Object.keys(AUDIT_ACTION_LABELS) as AuditAction[]);

const auditQuery = pageQuery.extend({
  action: auditActionSchema.optional(),
  moderatorId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

const auditEntrySchema = z.object({
  id: z.int(),
  moderatorEmail: z.string(),
  action: auditActionSchema,
  subjectId: idSchema.nullable(),
  people: z.array(z.object({ id: idSchema, displayName: z.string() })),
  note: z.string(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEndpoints = {
  list: {
    method: "get",
    path: "/admin/api/audit-log",
    summary: "List what moderators have done and viewed, the latest first",
    query: auditQuery,
    response: pageOf(auditEntrySchema),
  },
} as const satisfies Endpoints;
