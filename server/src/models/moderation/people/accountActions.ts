import type { Context } from "../../../context";
import { closeSocketsOf } from "../../../realtime/userEvents";
import { notFound, Refusal } from "../../../refusal";
import { deleteAccount } from "../../accounts/deleteAccount";
import { closeBookingsOfSuspended } from "../../bookings/closeBookingsOfSuspended";
import { notify } from "../../notifications/notify";
import { audited } from "../audit";

type AccountAction = (
  context: Context,
  moderatorId: string,
  userId: string,
  reason: string,
) => Promise<void>;

async function setSuspended({ db }: Context, userId: string, suspended: boolean): Promise<void> {
  const user = await db
    .selectFrom("users")
    .select("suspended")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("account"));
  if (user.suspended === suspended) {
    throw new Refusal("conflict", `That account ${suspended ? "is already" : "isn't"} suspended.`);
  }
  await db.updateTable("users").set({ suspended }).where("id", "=", userId).execute();
}

export const suspendUser: AccountAction = (context, moderatorId, userId, reason) =>
  audited(context, moderatorId, async (tx) => {
    await setSuspended(tx, userId, true);
    await closeBookingsOfSuspended(tx, userId);
    await closeSocketsOf(tx, userId);
    await notify(tx, userId, {
      topic: "account",
      title: "Your account is suspended",
      body: `${reason}\n\nYou can still view your bookings. If this seems wrong, write to ${tx.settings.SUPPORT_EMAIL}.`,
      link: "/bookings",
      alsoByEmail: true,
    });
    return { action: "suspend_user", userIds: [userId], note: reason };
  });

export const restoreUser: AccountAction = (context, moderatorId, userId, reason) =>
  audited(context, moderatorId, async (tx) => {
    await setSuspended(tx, userId, false);
    await notify(tx, userId, {
      topic: "account",
      title: "Your account is back",
      body: "A moderator has lifted your suspension, so you can use Outlend as before.",
      link: "/profile",
      alsoByEmail: true,
    });
    return { action: "restore_user", userIds: [userId], note: reason };
  });

export const deleteUser: AccountAction = (context, moderatorId, userId, reason) =>
  audited(context, moderatorId, async (tx) => {
    await deleteAccount(tx, userId);
    return { action: "delete_user", userIds: [userId], note: reason };
  });
