import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { enqueue } from "../../jobs/queue";
import { sendMailJob } from "../notifications/jobs";
import { hashPassword } from "./passwords";
import { endSignInsOf } from "./signIns";

/** Sets a password, ends every sign-in but the one kept, and tells the account's owner. */
export async function replacePassword(
  context: Context,
  userId: string,
  password: string,
  keptSignInId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(context.settings, password);
  await inTransaction(context, async (tx) => {
    const { email } = await tx.db
      .updateTable("users")
      .set({ passwordHash })
      .where("id", "=", userId)
      .returning("email")
      .executeTakeFirstOrThrow();
    await tx.db.deleteFrom("passwordResets").where("userId", "=", userId).execute();
    await endSignInsOf(tx, userId, keptSignInId);
    await enqueue(tx, sendMailJob, {
      to: email,
      subject: "Your Outlend password was changed",
      text: `Your password was just changed, and your other phones were signed out.\n\nIf that wasn't you, reset it from the Sign in screen and write to ${tx.settings.SUPPORT_EMAIL}.`,
    });
  });
}
