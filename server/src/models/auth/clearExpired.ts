import { later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { IDLE_SIGN_IN_MS } from "./signIns";

export async function clearExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom("signIns").where("rotatedAt", "<", later(now, -IDLE_SIGN_IN_MS)).execute();
  await db.deleteFrom("allowances").where("resetsAt", "<", now).execute();
  await db.deleteFrom("signInNonces").where("expiresAt", "<", now).execute();
  await db.deleteFrom("passwordResets").where("expiresAt", "<", now).execute();
}
