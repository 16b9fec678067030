import { later, MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { fingerprint, newSecret } from "./secrets";

const LIFETIME_MS = 15 * MINUTE_MS;

export async function issueNonce({ db, clock }: Context): Promise<string> {
  const nonce = newSecret();
  await db
    .insertInto("signInNonces")
    .values({ nonceHash: fingerprint(nonce), expiresAt: later(clock.now(), LIFETIME_MS) })
    .execute();
  return nonce;
}

/** True only the first time, and only for a fresh nonce of ours. */
export async function spendNonce({ db, clock }: Context, nonce: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("signInNonces")
    .where("nonceHash", "=", fingerprint(nonce))
    .where("expiresAt", ">", clock.now())
    .executeTakeFirst();
  return numDeletedRows > 0;
}
