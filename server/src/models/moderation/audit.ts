import type { AuditAction } from "@outlend/shared/contracts/moderation/audit";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";

export interface Deed {
  action: AuditAction;
  subjectId?: string;
  userIds?: string[];
  note?: string;
}

export async function audit(
  { db, clock }: Context,
  moderatorId: string,
  deed: Deed,
): Promise<void> {
  await db
    .insertInto("auditLog")
    .values({ ...deed, moderatorId, createdAt: clock.now() })
    .execute();
}

/** Runs a staff action, which says what it did. Neither it nor its log entry commits alone. */
export function audited(
  context: Context,
  moderatorId: string,
  act: (tx: Context) => Promise<Deed>,
): Promise<void> {
  return inTransaction(context, async (tx) => audit(tx, moderatorId, await act(tx)));
}
