import type { Context } from "../../../context";
import { decideVerification } from "../../verification/decideVerification";
import { audited } from "../audit";

export function approveVerification(
  context: Context,
  moderatorId: string,
  id: string,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const { userId } = await decideVerification(tx, moderatorId, id, { decision: "approve" });
    return { action: "approve_verification", subjectId: id, userIds: [userId] };
  });
}

export function rejectVerification(
  context: Context,
  moderatorId: string,
  id: string,
  reason: string,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const { userId } = await decideVerification(tx, moderatorId, id, {
      decision: "reject",
      reason,
    });
    return { action: "reject_verification", subjectId: id, userIds: [userId], note: reason };
  });
}
