import { z } from "zod";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema } from "../common";
import type { Endpoints } from "../endpoint";
import { photoSchema } from "../photos";

const caseParams = idParams.extend({ kind: z.enum(["report", "flag", "dispute"]) });
export type CaseRef = z.output<typeof caseParams>;

/** A conversation that a case lets moderators open. */
export const caseThreadSchema = z.object({ id: idSchema, itemTitle: z.string() });
export type CaseThread = z.infer<typeof caseThreadSchema>;

/** A message as it was sent, even if it has since been hidden. */
const recordedMessageSchema = z.object({
  id: idSchema,
  senderName: z.string(),
  fromLister: z.boolean(),
  body: z.string(),
  photo: photoSchema.nullable(),
  flagged: z.boolean(),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type RecordedMessage = z.infer<typeof recordedMessageSchema>;

export const threadEndpoints = {
  read: {
    method: "get",
    path: "/admin/api/cases/:kind/:id/threads/:threadId",
    summary: "Read a case's conversation from the latest message back, which is logged",
    params: caseParams.extend({ threadId: idSchema }),
    query: pageQuery,
    response: pageOf(recordedMessageSchema),
  },
} as const satisfies Endpoints;
