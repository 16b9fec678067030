import type { Device, DeviceReceipt } from "@outlend/shared/contracts/notifications";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";

/** A sign-in has one token, and a token belongs to whoever signed in on that phone last. */
export async function registerDevice(
  context: Context,
  signInId: string,
  { platform, token }: Device,
): Promise<DeviceReceipt> {
  await inTransaction(context, async ({ db }) => {
    await db.deleteFrom("devices").where("signInId", "=", signInId).execute();
    await db
      .insertInto("devices")
      .values({ token, platform, signInId })
      .onConflict((conflict) => conflict.column("token").doUpdateSet({ platform, signInId }))
      .execute();
  });
  return { pushes: context.push.reachesClosedApps ?? false };
}
