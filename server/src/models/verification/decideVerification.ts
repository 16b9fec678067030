import type { VerificationDecision } from "@outlend/shared/contracts/verification";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notFound, Refusal } from "../../refusal";
import { notify, type Notice } from "../notifications/notify";
import { lockApplicant } from "./lockApplicant";
import { OPEN_TO_REVIEW } from "./openToReview";

function wordsFor(ruling: VerificationDecision): Pick<Notice, "title" | "body" | "link"> {
  return ruling.decision === "approve"
    ? { title: "You're verified", body: "You can now request, message and list.", link: "/" }
    : { title: "We couldn't verify your photos", body: ruling.reason, link: "/verify" };
}

/** A moderator settles a pending try, or looks again at one that the matcher failed. */
export function decideVerification(
  context: Context,
  moderatorId: string,
  verificationId: string,
  ruling: VerificationDecision,
): Promise<{ userId: string }> {
  return inTransaction(context, async (tx) => {
    const { userId } = await tx.db
      .selectFrom("verifications")
      .select("userId")
      .where("id", "=", verificationId)
      .executeTakeFirstOrThrow(() => notFound("verification"));
    await lockApplicant(tx, userId);

    const status = ruling.decision === "approve" ? "verified" : "failed";
    await tx.db
      .updateTable("verifications")
      .set({
        status,
        reviewedBy: moderatorId,
        rejectionReason: ruling.decision === "reject" ? ruling.reason : null,
        decidedAt: tx.clock.now(),
      })
      .where("id", "=", verificationId)
      .where(OPEN_TO_REVIEW)
      .returning("id")
      .executeTakeFirstOrThrow(
        () => new Refusal("conflict", "This case is already decided, or newer photos replaced it."),
      );
    await tx.db
      .updateTable("users")
      .set({ verification: status })
      .where("id", "=", userId)
      .execute();
    await notify(tx, userId, { ...wordsFor(ruling), topic: "account", alsoByEmail: true });
    return { userId };
  });
}
